import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { toLocalDate } from '../../../domain/dates/localDate.ts';
import { isAdult } from '../../../domain/profiles/age.ts';
import {
  canGiveResearchConsent,
  canWithdrawResearchConsent,
  RESEARCH_CONSENT_TEXT_VERSION,
} from '../../../domain/research/consent.ts';
import { unwrapResponse } from '../../api/unwrapResponse';
import { Banner } from '../../components/Banner';
import { ListCard } from '../../components/ListCard';
import { requestConfirmation } from '../../components/overlays/confirmationStore';
import { SwitchRow } from '../../components/SwitchRow';
import { formatDate } from '../../i18n/formatDate';
import { translate } from '../../i18n/translate';
import { useProfileActions } from '../../services/data/useProfileActions';
import { useToday } from '../../services/diary/useToday';
import { useApiClient } from '../../services/session/useApiClient';
import { useCurrentUser } from '../../services/session/useCurrentUser';
import { useSyncStatus } from '../../services/sync/useSyncStatus';
import type { LocalProfile } from '../../storage/recordTypes';
import { showErrorToast } from '../shared/describeError';
import { useMemberName } from '../shared/useMemberName';

export function ConsentSwitch({ profile }: { profile: LocalProfile }): ReactElement {
  const navigation = useNavigation();
  const api = useApiClient();
  const today = useToday();
  const user = useCurrentUser();
  const getMemberName = useMemberName();
  const { withdrawResearchConsent } = useProfileActions();
  const { isConsentWithdrawalPending, syncNow } = useSyncStatus();
  const { name, role, researchOptInAt } = profile;
  const isOptedIn = profile.researchOptIn && !isConsentWithdrawalPending;
  const canConsent = canGiveResearchConsent({ role, birthDate: user.birthDate }, today);
  // A queued withdrawal would undo a consent that overtook it.
  const canToggle = isOptedIn
    ? canWithdrawResearchConsent(role)
    : canConsent && !isConsentWithdrawalPending;

  async function giveConsent(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: translate('research.confirmTitle'),
      message: translate('research.confirmMessage'),
      confirmLabel: translate('research.confirm'),
    });
    if (!isConfirmed) return;
    const params = { path: { profileId: profile.id } };
    const body = { textVersion: RESEARCH_CONSENT_TEXT_VERSION, localDate: today } as const;
    await unwrapResponse(api.PUT('/profiles/{profileId}/research-consent', { params, body })).then(
      syncNow,
      showErrorToast,
    );
  }

  const guardianAction = {
    label: translate('careTeam.guardian.action'),
    onPress: () => navigation.navigate('CareTeam'),
  };
  const status =
    isOptedIn && researchOptInAt
      ? translate('research.consented', {
          name: getMemberName(profile.researchConsentedByUserId),
          date: formatDate(toLocalDate(new Date(researchOptInAt)), 'dayMonthYear'),
        })
      : translate('research.notTakingPart');

  return (
    <>
      <ListCard>
        <SwitchRow
          title={translate('research.toggle', { name })}
          subtitle={isConsentWithdrawalPending ? undefined : status}
          isOn={isOptedIn}
          isDisabled={!canToggle}
          onChange={(isOn) => (isOn ? giveConsent() : withdrawResearchConsent(profile.id))}
        />
      </ListCard>
      {isConsentWithdrawalPending && (
        <Banner icon="sync-outline" message={translate('research.withdrawalPending')} />
      )}
      {canConsent && !isAdult(profile.birthDate, today) && (
        <Banner message={translate('research.guardianConsents', { name })} />
      )}
      {!canConsent && (
        <Banner
          message={translate(
            role === 'self' && isOptedIn
              ? 'research.patientCanWithdraw'
              : 'research.adultOwnerOnly',
          )}
          action={role === 'owner' ? guardianAction : undefined}
        />
      )}
    </>
  );
}
