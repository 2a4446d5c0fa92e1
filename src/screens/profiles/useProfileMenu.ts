import type { DeviceLink } from '../../../domain/activity/deviceLink.ts';
import type { LocalDate } from '../../../domain/dates/dateTypes.ts';
import { findLimitSetOnDate, type LimitSet } from '../../../domain/profiles/limitSet.ts';
import { getPrimaryNutrient, type ProfileFields } from '../../../domain/profiles/profile.ts';
import type { IconName } from '../../components/Icon';
import type { Tone } from '../../design/colors';
import { formatDate, formatTimestamp } from '../../i18n/formatDate';
import { formatNutrientShortName } from '../../i18n/formatNutrient';
import { formatLimit } from '../../i18n/formatNutrientLimit';
import { translate } from '../../i18n/translate';
import { useCurrentProfile } from '../../services/data/useCurrentProfile';
import { useMembers } from '../../services/data/useMembers';
import { useRecords } from '../../services/data/useRecords';
import { useToday } from '../../services/diary/useToday';

type MenuItem = {
  route:
    | 'ProfileEditor'
    | 'LimitsAndUnits'
    | 'EmergencyCard'
    | 'OwnFoods'
    | 'CareTeam'
    | 'Reports'
    | 'Devices'
    | 'Research';
  icon: IconName;
  tone: Tone;
  title: string;
  subtitle?: string;
};

function describeLimits(limitSets: LimitSet[], profile: ProfileFields, today: LocalDate): string {
  const currentLimitSet = findLimitSetOnDate(limitSets, today);
  const nutrient = getPrimaryNutrient(profile);
  const limit = currentLimitSet?.limits[nutrient];
  if (limit) {
    return `${formatNutrientShortName(nutrient)} ${formatLimit(limit, nutrient, profile.units)}`;
  }

  const limitSet = currentLimitSet ?? limitSets[0];
  return limitSet
    ? translate('profiles.tab.limitsFrom', { date: formatDate(limitSet.effectiveFrom) })
    : translate('profiles.tab.noLimits');
}

function describeDevices(deviceLinks: DeviceLink[]): string {
  const link = deviceLinks.find(({ status }) => status === 'connected');
  if (!link) return translate('profiles.tab.devicesNone');
  return link.lastSyncAt
    ? translate('profiles.tab.devicesSynced', { time: formatTimestamp(link.lastSyncAt) })
    : translate('profiles.tab.devicesConnected');
}

/** Returns the Profile tab's rows, one group per card. */
export function useProfileMenu(): MenuItem[][] {
  const profile = useCurrentProfile();
  const today = useToday();
  const memberCount = Math.max(useMembers().length, 1);
  const limitSets = useRecords('limit-sets').data;
  const deviceLinks = useRecords('device-links').data;

  return [
    [
      {
        route: 'LimitsAndUnits',
        icon: 'options-outline',
        tone: 'accent',
        title: translate('limits.title'),
        subtitle: limitSets && describeLimits(limitSets, profile, today),
      },
      {
        route: 'EmergencyCard',
        icon: 'medkit-outline',
        tone: 'error',
        title: translate('emergency.title'),
        subtitle: translate('profiles.tab.emergencyCardDetail'),
      },
      {
        route: 'CareTeam',
        icon: 'people-outline',
        tone: 'blue',
        title: translate('profiles.tab.careTeam'),
        subtitle: translate('profiles.tab.memberCount', { count: memberCount }),
      },
      {
        route: 'OwnFoods',
        icon: 'restaurant-outline',
        tone: 'teal',
        title: translate('profiles.tab.ownFoods'),
        subtitle: translate('profiles.tab.ownFoodsDetail'),
      },
    ],
    [
      {
        route: 'Reports',
        icon: 'document-text-outline',
        tone: 'violet',
        title: translate('profiles.tab.reports'),
        subtitle: translate('profiles.tab.reportsDetail'),
      },
      {
        route: 'Devices',
        icon: 'watch-outline',
        tone: 'teal',
        title: translate('profiles.tab.devices'),
        subtitle: deviceLinks && describeDevices(deviceLinks),
      },
      {
        route: 'Research',
        icon: 'flask-outline',
        tone: 'blue',
        title: translate('profiles.tab.research'),
        subtitle: translate(
          profile.researchOptIn ? 'profiles.tab.researchOn' : 'profiles.tab.researchOff',
        ),
      },
      {
        route: 'ProfileEditor',
        icon: 'create-outline',
        tone: 'neutral',
        title: translate('profiles.editor.editTitle'),
        subtitle: translate('profiles.tab.editDetail'),
      },
    ],
  ];
}
