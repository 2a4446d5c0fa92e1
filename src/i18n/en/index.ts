import { auth } from './auth';
import { careTeam } from './careTeam';
import { common } from './common';
import { devices } from './devices';
import { diagnoses } from './diagnoses';
import { discover } from './discover';
import { emergency } from './emergency';
import { errors } from './errors';
import { labs } from './labs';
import { limits } from './limits';
import { logging } from './logging';
import { medications } from './medications';
import { mood } from './mood';
import { nutrition } from './nutrition';
import { ownFoods } from './ownFoods';
import { profiles } from './profiles';
import { records } from './records';
import { reminders } from './reminders';
import { reports } from './reports';
import { research } from './research';
import { settings } from './settings';
import { sync } from './sync';
import { timeline } from './timeline';
import { today } from './today';
import { trends } from './trends';

export const en = {
  auth,
  careTeam,
  common,
  devices,
  diagnoses,
  discover,
  emergency,
  errors,
  labs,
  limits,
  logging,
  medications,
  mood,
  nutrition,
  ownFoods,
  profiles,
  records,
  reminders,
  reports,
  research,
  settings,
  sync,
  timeline,
  today,
  trends,
};
