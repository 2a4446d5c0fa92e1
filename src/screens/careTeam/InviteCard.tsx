import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { toLocalDate } from '../../../domain/dates/localDate.ts';
import { formatCode } from '../../../domain/invites/oneTimeCode.ts';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Column } from '../../components/layout/Column';
import { Row } from '../../components/layout/Row';
import { requestConfirmation } from '../../components/overlays/confirmationStore';
import { SPACING } from '../../design/tokens';
import { formatDate, formatTime } from '../../i18n/formatDate';
import { translate } from '../../i18n/translate';
import { usePlatformServices } from '../../platform/PlatformServices';
import type { Invite } from './useInvites';

type InviteCardProps = { invite: Invite; profileName: string; onRevoke: () => Promise<void> };

export function InviteCard({ invite, profileName, onRevoke }: InviteCardProps): ReactElement {
  const { sharing } = usePlatformServices();
  const parameters = {
    name: profileName,
    code: formatCode(invite.code),
    weekday: formatDate(toLocalDate(new Date(invite.expiresAt)), 'weekday'),
    time: formatTime(invite.expiresAt),
  };

  async function confirmRevocation(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: translate('careTeam.invite.revokeTitle'),
      message: translate('careTeam.invite.revokeMessage', parameters),
      confirmLabel: translate('careTeam.invite.revoke'),
      isDestructive: true,
    });
    if (isConfirmed) await onRevoke();
  }

  return (
    <Card style={styles.card}>
      <Column gap="xs" align="center">
        <AppText variant="cardLabel" align="center">
          {translate(
            invite.role === 'self' ? 'careTeam.invite.patientLabel' : 'careTeam.invite.label',
            parameters,
          )}
        </AppText>
        <AppText
          variant="headline"
          color="accent"
          align="center"
          selectable
          testID="invite-code"
          style={styles.code}
        >
          {parameters.code}
        </AppText>
        <AppText variant="secondary" align="center">
          {translate('careTeam.invite.expires', parameters)}
        </AppText>
      </Column>
      <Row wrap>
        <Button
          isCompact
          icon="share-outline"
          label={translate('common.share')}
          onPress={() => sharing.shareText(translate('careTeam.invite.shareText', parameters))}
          style={styles.button}
        />
        <Button
          isCompact
          variant="secondary"
          label={translate('careTeam.invite.revoke')}
          onPress={confirmRevocation}
          style={styles.button}
        />
      </Row>
      <AppText variant="caption" align="center">
        {translate('careTeam.invite.instructions')}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.lg },
  code: { letterSpacing: 4 },
  button: { flexGrow: 1, minWidth: '45%' },
});
