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
  /** Points to field errors, which may be scrolled out of view. */
  hasFieldErrors?: boolean;
  /** Why the submission failed. */
  submitError?: string;
  children: ReactNode;
};

export function FormScreen({
  submitLabel = translate('common.save'),
  onSubmit,
  isDestructive = false,
  hasFieldErrors = false,
  submitError,
  children,
  ...headerProps
}: FormScreenProps): ReactElement {
  const navigation = useNavigation();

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
