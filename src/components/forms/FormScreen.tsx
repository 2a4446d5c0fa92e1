import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { translate } from '../../i18n/translate';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { ScreenLayout } from '../layout/ScreenLayout';
import { StackHeader, type StackHeaderProps } from '../layout/StackHeader';
import { FieldError } from './FieldError';

type FormScreenProps = StackHeaderProps & {
  submitLabel?: string;
  onSubmit: () => Promise<unknown>;
  isDestructive?: boolean;
  /** The form's errors by field name. The footer points to them, as they may be out of view. */
  fieldErrors?: object;
  /** Why the submission failed. */
  submitError?: string;
  children: ReactNode;
};

export function FormScreen({
  submitLabel = translate('common.save'),
  onSubmit,
  isDestructive = false,
  fieldErrors = {},
  submitError,
  children,
  ...headerProps
}: FormScreenProps): ReactElement {
  const navigation = useNavigation();
  const hasFieldErrors = Object.keys(fieldErrors).some((name) => name !== 'root');

  async function submitForm(): Promise<void> {
    // The screen stays mounted during its exit transition, and can still receive a second tap.
    if (navigation.isFocused()) await onSubmit();
  }

  return (
    <ScreenLayout
      header={<StackHeader {...headerProps} />}
      footer={
        <>
          {submitError ? <Banner tone="error" message={submitError} /> : null}
          {hasFieldErrors && <FieldError message={translate('common.validation.checkFields')} />}
          <Button
            variant={isDestructive ? 'danger' : 'primary'}
            label={submitLabel}
            onPress={submitForm}
          />
        </>
      }
    >
      {children}
    </ScreenLayout>
  );
}
