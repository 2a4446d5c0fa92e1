import { useEffect, type ReactElement, type ReactNode } from 'react';
import { Modal, ScrollView, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../../design/theme';
import { RADIUS, SPACING } from '../../design/tokens';
import { translate } from '../../i18n/translate';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { Column } from '../layout/Column';
import { Row } from '../layout/Row';
import { Backdrop } from './Backdrop';
import { ToastHost } from './ToastHost';
import { hideNeutralToast } from './toastStore';

type SheetProps = {
  title: string;
  subtitle?: string;
  onClose: () => void;
  footer?: ReactNode;
  children: ReactNode;
};

/** A bottom sheet that is open for as long as it is mounted. */
export function Sheet({ title, subtitle, onClose, footer, children }: SheetProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  useEffect(hideNeutralToast, []);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <Backdrop onPress={onClose} />
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.container, { marginTop: insets.top + SPACING.xl }]}
      >
        <Animated.View
          entering={FadeInDown.duration(180)}
          onAccessibilityEscape={onClose}
          style={[styles.sheet, { paddingBottom: insets.bottom + SPACING.md }]}
        >
          <Row style={styles.gutter}>
            <Column fill>
              <AppText variant="title" role="heading" aria-level={2} maxFontSizeMultiplier={1.4}>
                {title}
              </AppText>
              {subtitle ? (
                <AppText variant="secondary" maxFontSizeMultiplier={1.4}>
                  {subtitle}
                </AppText>
              ) : null}
            </Column>
            <IconButton icon="close" label={translate('common.close')} onPress={onClose} />
          </Row>
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.gutter}
          >
            {children}
          </ScrollView>
          {footer ? <View style={styles.gutter}>{footer}</View> : null}
        </Animated.View>
      </KeyboardAvoidingView>
      <ToastHost />
    </Modal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  sheet: {
    flexShrink: 1,
    gap: SPACING.sm,
    paddingTop: SPACING.md,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.page,
  },
  gutter: { paddingHorizontal: SPACING.md, gap: SPACING.sm },
}));
