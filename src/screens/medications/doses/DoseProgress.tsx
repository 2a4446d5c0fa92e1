import type { ReactElement } from 'react';
import { View } from 'react-native';
import { getDoseKey, type DayDoses } from '../../../../domain/medications/dayDoses.ts';
import { countDoses } from '../../../../domain/medications/doseCounts.ts';
import { AppText } from '../../../components/AppText';
import { Column } from '../../../components/layout/Column';
import { Row } from '../../../components/layout/Row';
import { SectionLabel } from '../../../components/SectionLabel';
import { createThemedStyles } from '../../../design/theme';
import { RADIUS, SIZE } from '../../../design/tokens';
import { translate } from '../../../i18n/translate';
import { useDoseVerbs } from '../../../services/medications/useDoseVerbs';

type DoseProgressProps = { label: string; day: DayDoses };

/** A heading with the count of given doses, above one bar segment per scheduled dose. */
export function DoseProgress({ label, day }: DoseProgressProps): ReactElement {
  const styles = useStyles();
  const verb = useDoseVerbs().given;
  const { givenCount, dueCount } = countDoses([day]);

  if (dueCount === 0) return <SectionLabel label={label} />;

  return (
    <Column gap="sm">
      <SectionLabel
        label={label}
        trailing={
          <AppText variant="secondaryStrong" color="accent">
            {translate(`medications.verbs.${verb}.progress`, { givenCount, dueCount })}
          </AppText>
        }
      />
      <Row gap="xxs" aria-hidden>
        {day.scheduled.map((dose) => (
          <View key={getDoseKey(dose)} style={[styles.segment, styles[dose.status]]} />
        ))}
      </Row>
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  segment: { flex: 1, height: SIZE.bar, borderRadius: RADIUS.pill },
  given: { backgroundColor: colors.accent },
  skipped: { backgroundColor: colors.inputOutline },
  unrecorded: { backgroundColor: colors.border },
}));
