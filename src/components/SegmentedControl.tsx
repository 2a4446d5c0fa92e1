import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../design/theme';
import { SIZE, SPACING } from '../design/tokens';
import { AppText } from './AppText';
import { Touchable } from './Touchable';
import { useClampedFontScale } from './useClampedFontScale';

export type Option<Value> = { value: Value; label: string };

type SegmentedControlProps<Value> = {
  /** The accessible name of the group. */
  label: string;
  options: readonly Option<Value>[];
  value: Value | null;
  onChange: (value: Value) => unknown;
};

/** Segments wrap onto a second line rather than truncate their labels. */
export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  const paddingHorizontal = SPACING.xxs * useClampedFontScale();
  // Two segments are equally wide. More share the width by the length of their labels.
  const pairStyle = options.length === 2 && styles.half;
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {/* Yoga resolves a percentage minWidth against the row's parent, so the row has no padding. */}
      <View style={styles.row}>
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={option.value}
              role="radio"
              aria-checked={isSelected}
              onPress={() => onChange(option.value)}
              style={[styles.target, pairStyle]}
            >
              <View style={[styles.segment, { paddingHorizontal }, isSelected && styles.selected]}>
                <AppText
                  variant="secondaryStrong"
                  color={isSelected ? 'buttonText' : 'secondaryText'}
                  align="center"
                >
                  {option.label}
                </AppText>
              </View>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    paddingHorizontal: SPACING.xxs,
    borderRadius: SPACING.xl,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  row: { flexDirection: 'row', flexWrap: 'wrap' },
  target: {
    justifyContent: 'center',
    flexGrow: 1,
    maxWidth: '100%',
    minWidth: SIZE.touchTarget,
    minHeight: SIZE.touchTarget,
    paddingVertical: SPACING.xxs,
  },
  half: { minWidth: '49%' },
  segment: {
    minHeight: SIZE.touchTarget - 2 * SPACING.xxs,
    justifyContent: 'center',
    borderRadius: SPACING.lg,
  },
  selected: { backgroundColor: colors.buttonFill },
}));
