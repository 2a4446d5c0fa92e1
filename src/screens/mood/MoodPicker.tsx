import type { ReactElement } from 'react';
import { MOOD_LEVELS } from '../../../domain/wellbeing/scales.ts';
import { AppText } from '../../components/AppText';
import { Row } from '../../components/layout/Row';
import { Touchable } from '../../components/Touchable';
import { getTintColor } from '../../design/colors';
import { createThemedStyles } from '../../design/theme';
import { RADIUS, SPACING } from '../../design/tokens';
import { formatMood } from '../../i18n/formatMood';
import { translate } from '../../i18n/translate';
import { MoodFace } from './MoodFace';

type MoodPickerProps = { value: number | null; onChange: (mood: number | null) => void };

/** A mood is optional, so pressing the selected face clears it. */
export function MoodPicker({ value, onChange }: MoodPickerProps): ReactElement {
  const styles = useStyles();

  return (
    <Row
      role="radiogroup"
      aria-label={translate('mood.label')}
      align="stretch"
      wrap
      style={styles.group}
    >
      {MOOD_LEVELS.map((mood) => {
        const isSelected = mood === value;
        const color = isSelected ? 'accent' : 'secondaryText';
        return (
          <Touchable
            key={mood}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(isSelected ? null : mood)}
            style={[styles.option, isSelected && styles.selected]}
          >
            <MoodFace mood={mood} color={color} size={34} />
            <AppText variant="secondaryStrong" color={color}>
              {formatMood(mood)}
            </AppText>
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  group: { columnGap: 6 },
  option: {
    flexGrow: 1,
    minWidth: 52,
    alignItems: 'center',
    gap: SPACING.xxs,
    paddingVertical: SPACING.sm,
    paddingHorizontal: SPACING.xxs,
    borderRadius: RADIUS.input,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.accent, backgroundColor: getTintColor(colors, 'accent', 0.1) },
}));
