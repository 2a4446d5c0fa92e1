import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import * as v from 'valibot';
import {
  DELETION_CONFIRMATION,
  isDeletionConfirmed,
} from '../../../domain/accounts/deletionConfirmation.ts';
import { FormTextField, type FormBinding } from '../../components/forms/FormTextField';
import { translate } from '../../i18n/translate';

const INSTRUCTION = translate('settings.deletion.confirmation', { word: DELETION_CONFIRMATION });

export const deletionConfirmationSchema = v.pipe(
  v.string(),
  v.check(isDeletionConfirmed, INSTRUCTION),
);

/** Takes the typed confirmation of a deletion. */
export function FormDeletionField<Values extends FieldValues, Output>(
  binding: FormBinding<Values, Output>,
): ReactElement {
  return (
    <FormTextField
      label={INSTRUCTION}
      autoCapitalize="characters"
      autoCorrect={false}
      {...binding}
    />
  );
}
