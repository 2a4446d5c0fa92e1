import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { FoodEntry } from '../../../domain/diary/foodEntry.ts';
import type { EntryContent } from '../../../domain/foods/createEntry.ts';
import { Button } from '../../components/Button';
import { DeleteButton } from '../../components/DeleteButton';
import { FieldError } from '../../components/forms/FieldError';
import { useUnsavedChangesGuard } from '../../components/forms/useUnsavedChangesGuard';
import { Row } from '../../components/layout/Row';
import { ScreenLayout } from '../../components/layout/ScreenLayout';
import { StackHeader } from '../../components/layout/StackHeader';
import { SPACING } from '../../design/tokens';
import { translate } from '../../i18n/translate';
import type { StackParams } from '../../navigation/routeTypes';
import { useCurrentProfile } from '../../services/data/useCurrentProfile';
import { useDeleteEntries } from '../today/useDeleteEntries';
import { getEditedEntry, type EntrySource } from './entrySource';
import { useEntryLogger } from './useEntryLogger';
import type { EntryTimingInput } from './useEntryTiming';

type EntryFormScreenProps = {
  /** The title for a new entry. */
  title: string;
  headerAction?: ReactNode;
  source: EntrySource;
  timing: EntryTimingInput;
  isDirty: boolean;
  /** Null while the input is invalid. */
  content: EntryContent | null;
  /** Called on each attempt to save, before the entry is written. */
  onSubmit: () => unknown;
  children: ReactNode;
};

/** The page of every entry form: it saves, deletes, and decides where to go afterwards. */
export function EntryFormScreen(props: EntryFormScreenProps): ReactElement {
  const { source, timing, content } = props;
  const navigation = useNavigation<NativeStackNavigationProp<StackParams>>();
  const profile = useCurrentProfile();
  const { logEntry, logEntryWithUndo, updateEntry } = useEntryLogger();
  const deleteEntries = useDeleteEntries();
  const { leaveScreen } = useUnsavedChangesGuard(props.isDirty || timing.isDirty);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const editedEntry = getEditedEntry(source);
  const hasFieldErrors = isSubmitted && (content === null || timing.error !== undefined);

  async function submitEntry(saveEntry: (entry: FoodEntry) => Promise<void>): Promise<void> {
    // The screen stays mounted during its exit transition, and can still receive a second tap.
    if (!navigation.isFocused()) return;
    setIsSubmitted(true);
    await props.onSubmit();
    const entryTiming = timing.resolveTiming();
    if (content && entryTiming) await saveEntry({ ...content, ...entryTiming });
  }

  async function saveAndLeave(entry: FoodEntry): Promise<void> {
    if (editedEntry) {
      await updateEntry(editedEntry, entry);
      leaveScreen();
    } else {
      await logEntryWithUndo(entry);
      leaveScreen(() => navigation.popTo('Tabs', { screen: 'Today' }));
    }
  }

  async function saveAndSearch(entry: FoodEntry): Promise<void> {
    const lastEntryId = await logEntry(entry);
    // The formula slot follows the food, so the search keeps its own meal for the next one.
    const meal = entry.meal === 'formula' ? {} : { meal: entry.meal };
    const params = { date: entry.localDate, ...meal, lastEntryId };
    leaveScreen(() => navigation.popTo('FoodSearch', params, { merge: true }));
  }

  const footer = (
    <>
      {hasFieldErrors && <FieldError message={translate('common.validation.checkFields')} />}
      <Row wrap>
        {!editedEntry && (
          <Button
            variant="secondary"
            label={translate('logging.addAndNext')}
            onPress={() => submitEntry(saveAndSearch)}
            style={styles.secondaryButton}
          />
        )}
        <Button
          label={translate(editedEntry ? 'common.save' : `logging.addTo.${timing.value.meal}`)}
          onPress={() => submitEntry(saveAndLeave)}
          style={styles.primaryButton}
        />
      </Row>
    </>
  );
  const title = editedEntry ? translate('logging.portion.editTitle') : props.title;

  return (
    <ScreenLayout
      header={<StackHeader title={title} subtitle={profile.name} action={props.headerAction} />}
      footer={footer}
    >
      {props.children}
      {editedEntry && (
        <DeleteButton
          label={translate('logging.portion.deleteEntry')}
          onPress={() => deleteEntries([editedEntry]).then(() => leaveScreen())}
        />
      )}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  secondaryButton: { flexGrow: 1, paddingHorizontal: SPACING.sm },
  primaryButton: { flexGrow: 3, paddingHorizontal: SPACING.sm },
});
