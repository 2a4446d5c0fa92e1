import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { Platform, View } from 'react-native';
import { AppText } from '../components/AppText';
import { Icon } from '../components/Icon';
import { Touchable } from '../components/Touchable';
import { createThemedStyles } from '../design/theme';
import { SPACING } from '../design/tokens';
import { translate } from '../i18n/translate';

const TABS = [
  { name: 'Today', icon: 'nutrition', labelKey: 'common.tabs.today' },
  { name: 'Trends', icon: 'stats-chart', labelKey: 'common.tabs.trends' },
  { name: 'Records', icon: 'medkit', labelKey: 'common.tabs.records' },
  { name: 'Discover', icon: 'compass', labelKey: 'common.tabs.discover' },
  { name: 'Profile', icon: 'person', labelKey: 'common.tabs.profile' },
] as const;

// iOS has no trait for a tab, so VoiceOver would read it as plain text.
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const selectedName = state.routeNames[state.index];

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {TABS.map(({ name, icon, labelKey }) => {
        const isSelected = name === selectedName;
        return (
          <Touchable
            key={name}
            role={TAB_ROLE}
            aria-selected={isSelected}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            <Icon
              name={isSelected ? icon : `${icon}-outline`}
              size={23}
              color={isSelected ? 'accent' : 'secondaryText'}
            />
            <AppText
              variant={isSelected ? 'captionStrong' : 'caption'}
              numberOfLines={1}
              maxFontSizeMultiplier={1.2}
            >
              {translate(labelKey)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.page,
  },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: SPACING.xs },
}));
