import { authScreens } from '../screens/auth/routes';
import { careTeamScreens } from '../screens/careTeam/routes';
import { devicesScreens } from '../screens/devices/routes';
import { diagnosesScreens } from '../screens/diagnoses/routes';
import { discoverScreens } from '../screens/discover/routes';
import { emergencyScreens } from '../screens/emergency/routes';
import { labsScreens } from '../screens/labs/routes';
import { profileEditorScreens } from '../screens/profileEditor/routes';
import { loggingScreens } from '../screens/logging/routes';
import { medicationsScreens } from '../screens/medications/routes';
import { moodScreens } from '../screens/mood/routes';
import { ownFoodsScreens } from '../screens/ownFoods/routes';
import { profilesScreens } from '../screens/profiles/routes';
import { reportsScreens } from '../screens/reports/routes';
import { researchScreens } from '../screens/research/routes';
import { settingsScreens } from '../screens/settings/routes';
import { syncStatusScreens } from '../screens/syncStatus/routes';
import { timelineScreens } from '../screens/timeline/routes';
import { MainTabs } from './MainTabs';

// The first screen of the first mounted group is the initial route.

export const SIGNED_OUT_SCREENS = { ...authScreens };

/** Mounted only while a profile is active, so these screens can rely on one. */
export const PROFILE_SCREENS = {
  Tabs: MainTabs,
  ...profileEditorScreens,
  ...emergencyScreens,
  ...loggingScreens,
  ...ownFoodsScreens,
  ...medicationsScreens,
  ...timelineScreens,
  ...labsScreens,
  ...diagnosesScreens,
  ...moodScreens,
  ...reportsScreens,
  ...devicesScreens,
  ...careTeamScreens,
  ...researchScreens,
  ...discoverScreens,
};

export const ACCOUNT_SCREENS = { ...profilesScreens, ...settingsScreens, ...syncStatusScreens };
