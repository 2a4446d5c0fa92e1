import { useEffect, useId, type ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../../design/theme';
import { RADIUS, SIZE, SPACING } from '../../design/tokens';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Icon } from '../Icon';
import { hideToast, registerToastHost, useToastStore } from './toastStore';

const SHORT_DURATION_MS = 3500;
const LONG_DURATION_MS = 8000;
const FOOTER_CLEARANCE = 88;

/** A sheet is a native modal that covers the app's host, so it mounts a host of its own. */
export function ToastHost(): ReactElement | null {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const hostId = useId();
  const toast = useToastStore((state) => (state.hostIds.at(-1) === hostId ? state.toast : null));

  useEffect(() => registerToastHost(hostId), [hostId]);

  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const needsAttention = toast.action !== undefined || toast.tone === 'error';
    const timeout = setTimeout(hideToast, needsAttention ? LONG_DURATION_MS : SHORT_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [toast]);

  if (!toast) return null;
  const { action } = toast;

  return (
    <KeyboardStickyView style={[styles.container, { bottom: insets.bottom + FOOTER_CLEARANCE }]}>
      <View role="status" style={styles.toast}>
        {toast.tone === 'error' && <Icon name="alert-circle-outline" color="error" />}
        <AppText style={styles.message}>{toast.message}</AppText>
        {action && (
          <Button
            variant="link"
            label={action.label}
            onPress={() => {
              hideToast();
              return action.onPress();
            }}
          />
        )}
      </View>
    </KeyboardStickyView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: {
    position: 'absolute',
    left: SPACING.md,
    right: SPACING.md,
    pointerEvents: 'box-none',
  },
  toast: {
    pointerEvents: 'box-none',
    minHeight: SIZE.input,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.input,
    borderWidth: 1,
    borderColor: colors.inputOutline,
    backgroundColor: colors.raised,
    boxShadow: `0 6px 20px ${colors.backdrop}`,
  },
  message: { flex: 1, paddingVertical: SPACING.sm, pointerEvents: 'none' },
}));
