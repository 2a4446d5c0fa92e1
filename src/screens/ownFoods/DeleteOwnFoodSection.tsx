import type { ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { DeleteButton } from '../../components/DeleteButton';
import { showToast } from '../../components/overlays/toastStore';
import { translate } from '../../i18n/translate';
import { useRecordWriter } from '../../services/data/useRecordWriter';
import type { LocalRecord } from '../../storage/recordTypes';

type DeleteOwnFoodSectionProps<Name extends 'custom-foods' | 'custom-recipes'> = {
  collection: Name;
  record: LocalRecord<Name>;
  label: string;
  onDeleted: () => void;
};

export function DeleteOwnFoodSection<Name extends 'custom-foods' | 'custom-recipes'>(
  props: DeleteOwnFoodSectionProps<Name>,
): ReactElement {
  const { collection, record, label, onDeleted } = props;
  const { deleteRecord, saveRecord } = useRecordWriter();

  async function deleteFood(): Promise<void> {
    await deleteRecord(collection, record.id);
    showToast({
      message: translate('ownFoods.deleted', { name: record.name }),
      action: {
        label: translate('common.undo'),
        onPress: () => saveRecord(collection, record, record.id),
      },
    });
    onDeleted();
  }

  return (
    <>
      <AppText variant="caption" align="center">
        {translate('ownFoods.historyNote')}
      </AppText>
      <DeleteButton label={label} onPress={deleteFood} />
    </>
  );
}
