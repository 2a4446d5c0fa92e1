import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';
import type { AuthParams } from '../screens/auth/routes';
import type { CareTeamParams } from '../screens/careTeam/routes';
import type { DevicesParams } from '../screens/devices/routes';
import type { DiagnosesParams } from '../screens/diagnoses/routes';
import type { DiscoverParams } from '../screens/discover/routes';
import type { EmergencyParams } from '../screens/emergency/routes';
import type { LabsParams } from '../screens/labs/routes';
import type { ProfileEditorParams } from '../screens/profileEditor/routes';
import type { LoggingParams } from '../screens/logging/routes';
import type { MedicationsParams } from '../screens/medications/routes';
import type { MoodParams } from '../screens/mood/routes';
import type { OwnFoodsParams } from '../screens/ownFoods/routes';
import type { ProfilesParams } from '../screens/profiles/routes';
import type { ReportsParams } from '../screens/reports/routes';
import type { ResearchParams } from '../screens/research/routes';
import type { SettingsParams } from '../screens/settings/routes';
import type { SyncStatusParams } from '../screens/syncStatus/routes';
import type { TimelineParams } from '../screens/timeline/routes';

export type TabParams = Record<'Today' | 'Trends' | 'Records' | 'Discover' | 'Profile', undefined>;

export type StackParams = { Tabs: NavigatorScreenParams<TabParams> | undefined } & AuthParams &
  CareTeamParams &
  DevicesParams &
  DiagnosesParams &
  DiscoverParams &
  EmergencyParams &
  LabsParams &
  ProfileEditorParams &
  LoggingParams &
  MedicationsParams &
  MoodParams &
  OwnFoodsParams &
  ProfilesParams &
  ReportsParams &
  ResearchParams &
  SettingsParams &
  SyncStatusParams &
  TimelineParams;

export type StackScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<
  StackParams,
  Name
>;

/** Maps each route of an area to the component that renders it. */
export type ScreenComponents<Params> = {
  [Name in keyof Params & keyof StackParams]: ComponentType<StackScreenProps<Name>>;
};

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation reads this namespace.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Only an interface merges.
    interface RootParamList extends StackParams {}
  }
}
