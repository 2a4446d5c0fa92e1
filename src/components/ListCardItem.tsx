import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../design/theme';
import { RADIUS, SPACING } from '../design/tokens';
import { Divider } from './Divider';

type ListCardItemProps = { isFirst: boolean; isLast: boolean; children: ReactNode };

/** One row's slice of a `ListCard`, for virtualized lists. */
export function ListCardItem({ isFirst, isLast, children }: ListCardItemProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.item, isFirst && styles.first, isLast && styles.last]}>
      {!isFirst && <Divider />}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  item: {
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    paddingHorizontal: SPACING.md,
  },
  first: {
    borderTopWidth: 1,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
    paddingTop: SPACING.xxs,
  },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
    paddingBottom: SPACING.xxs,
  },
}));
