import type { ReactElement } from 'react';
import type { CollectionName } from '../../../domain/records/collections.ts';
import { DeleteButton } from '../../components/DeleteButton';
import { requestDeletionConfirmation } from '../../components/overlays/requestDeletionConfirmation';
import { showToast } from '../../components/overlays/toastStore';
import { translate } from '../../i18n/translate';
import { useRecordWriter } from '../../services/data/useRecordWriter';

type DeleteRecordButtonProps = {
  collection: CollectionName;
  id: string;
  /** The i18n group that holds this record type's `label`, `title` and `done` messages. */
  messageScope:
    'labs.deletion' | 'diagnoses.deletion' | 'mood.deletion' | 'medications.doseDeletion';
  onDeleted: () => void;
};

export function DeleteRecordButton({
  collection,
  id,
  messageScope,
  onDeleted,
}: DeleteRecordButtonProps): ReactElement {
  const { deleteRecord } = useRecordWriter();

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestDeletionConfirmation({
      title: translate(`${messageScope}.title`),
      message: translate('records.deleteMessage'),
    });
    if (!isConfirmed) return;
    await deleteRecord(collection, id);
    showToast({ message: translate(`${messageScope}.done`) });
    onDeleted();
  }

  return <DeleteButton label={translate(`${messageScope}.label`)} onPress={confirmDeletion} />;
}
