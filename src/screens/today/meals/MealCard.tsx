import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { LocalDate } from '../../../../domain/dates/dateTypes.ts';
import type { MealGroup } from '../../../../domain/diary/meals.ts';
import { IconButton } from '../../../components/IconButton';
import { Column } from '../../../components/layout/Column';
import { Row } from '../../../components/layout/Row';
import { ListCard } from '../../../components/ListCard';
import { SectionLabel } from '../../../components/SectionLabel';
import { SPACING } from '../../../design/tokens';
import { formatMealName } from '../../../i18n/formatNutrient';
import { translate } from '../../../i18n/translate';
import { useCurrentProfile } from '../../../services/data/useCurrentProfile';
import type { DiaryEntry } from '../../../services/diary/useDiaryRecords';
import { EntryRow } from './EntryRow';
import { formatMealTotal } from './formatMealTotal';
import { MealSheet } from './MealSheet';

type MealCardProps = {
  date: LocalDate;
  group: MealGroup<DiaryEntry>;
  onCopied: (targetDate: LocalDate) => void;
};

export function MealCard({ date, group, onCopied }: MealCardProps): ReactElement {
  const profile = useCurrentProfile();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const mealName = formatMealName(group.meal);

  return (
    <Column role="group" aria-label={mealName}>
      <ListCard>
        <Row gap="xxs" style={styles.header}>
          <Column fill style={styles.title}>
            <SectionLabel label={mealName} detail={formatMealTotal(group.entries, profile)} />
          </Column>
          <IconButton
            icon="ellipsis-horizontal"
            variant="plain"
            color="secondaryText"
            label={translate('today.meal.options', { meal: mealName })}
            onPress={() => setIsSheetOpen(true)}
          />
        </Row>
        {group.entries.map((entry) => (
          <EntryRow key={entry.id} entry={entry} />
        ))}
      </ListCard>
      {isSheetOpen && (
        <MealSheet
          date={date}
          group={group}
          onCopied={onCopied}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { marginRight: -SPACING.sm },
  title: { paddingVertical: SPACING.xs },
});
