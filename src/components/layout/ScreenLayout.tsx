import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, useState, type ReactElement, type ReactNode } from 'react';
import { RefreshControl, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles, useColors } from '../../design/theme';
import { SPACING } from '../../design/tokens';
import { usePressHandler } from '../usePressHandler';
import { FixedContent } from './FixedContent';

type ScreenLayoutProps = {
  header?: ReactNode;
  /** Pinned at the bottom, and above the keyboard while that is open. */
  footer?: ReactNode;
  /** False when a child scrolls by itself, as a virtualized list does. */
  isScrollable?: boolean;
  onRefresh?: () => Promise<unknown>;
  children: ReactNode;
};

/** The page of every screen: safe areas, gutters, card spacing and keyboard avoidance. */
export function ScreenLayout({
  header,
  footer,
  isScrollable = true,
  onRefresh,
  children,
}: ScreenLayoutProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const [footerHeight, setFooterHeight] = useState(0);
  const refresh = usePressHandler(() => onRefresh?.());
  const bottomInset = isAboveTabBar ? 0 : insets.bottom;
  const contentInset = footer ? 0 : bottomInset;

  return (
    <View style={[styles.page, { paddingTop: insets.top + SPACING.xs }]}>
      {header ? <View style={styles.header}>{header}</View> : null}
      {isScrollable ? (
        <KeyboardAwareScrollView
          tabIndex={0}
          bottomOffset={footerHeight + SPACING.xxl}
          keyboardShouldPersistTaps="handled"
          // The iOS number pad has no key that closes it.
          keyboardDismissMode="interactive"
          contentContainerStyle={[styles.content, { paddingBottom: contentInset + SPACING.xl }]}
          refreshControl={
            onRefresh && (
              <RefreshControl
                refreshing={refresh.isRunning}
                onRefresh={refresh.handlePress}
                tintColor={colors.secondaryText}
              />
            )
          }
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <FixedContent
          bottomInset={bottomInset}
          style={[styles.content, { paddingBottom: contentInset }]}
        >
          {children}
        </FixedContent>
      )}
      {footer ? (
        <KeyboardStickyView offset={{ opened: bottomInset }}>
          <View
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
            style={[styles.footer, { paddingBottom: bottomInset + SPACING.sm }]}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  page: { flex: 1, backgroundColor: colors.page },
  header: { paddingHorizontal: SPACING.md, paddingBottom: SPACING.sm, gap: SPACING.sm },
  content: { flexGrow: 1, paddingHorizontal: SPACING.md, gap: SPACING.sm },
  footer: {
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    paddingTop: SPACING.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.page,
  },
}));
