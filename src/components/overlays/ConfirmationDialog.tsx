import { useEffect, type ReactElement } from 'react';
import { BackHandler, Platform, ScrollView, StyleSheet, View } from 'react-native';
import { SPACING } from '../../design/tokens';
import { translate } from '../../i18n/translate';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Card } from '../Card';
import { useAnnouncement } from '../useAnnouncement';
import { Backdrop } from './Backdrop';
import { answerConfirmation, type ConfirmationOptions } from './confirmationStore';

function cancelConfirmation(): true {
  answerConfirmation(false);
  return true;
}

/** Not a native modal: iOS cannot present one while a sheet is still being dismissed. */
export function ConfirmationDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = translate('common.cancel'),
  isDestructive = false,
}: ConfirmationOptions): ReactElement {
  useAnnouncement(title);

  useEffect(() => {
    if (Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', cancelConfirmation);
    return () => subscription.remove();
  }, []);

  return (
    <View style={[StyleSheet.absoluteFill, styles.overlay]}>
      <Backdrop onPress={cancelConfirmation} />
      <Card
        role="alertdialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={cancelConfirmation}
        style={styles.dialog}
      >
        <ScrollView contentContainerStyle={styles.content}>
          <AppText variant="title" role="heading" aria-level={2}>
            {title}
          </AppText>
          {message ? <AppText color="secondaryText">{message}</AppText> : null}
          {/* The buttons scroll too, so that a message that is cut off never looks complete. */}
          <View style={styles.buttons}>
            <Button
              variant={isDestructive ? 'danger' : 'primary'}
              label={confirmLabel}
              onPress={() => answerConfirmation(true)}
            />
            <Button variant="secondary" label={cancelLabel} onPress={cancelConfirmation} />
          </View>
        </ScrollView>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { alignItems: 'center', justifyContent: 'center', padding: SPACING.md },
  dialog: { width: '100%', maxWidth: 360, maxHeight: '85%', padding: 0, overflow: 'hidden' },
  content: { padding: SPACING.lg, gap: SPACING.xs },
  buttons: { paddingTop: SPACING.sm, gap: SPACING.xs },
});
