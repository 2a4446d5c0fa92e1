import { useState, type ReactElement } from 'react';
import { FIRST_IMPORT_DAY_COUNT } from '../../../domain/activity/activityImport.ts';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ChoiceCard } from '../../components/ChoiceCard';
import { Column } from '../../components/layout/Column';
import { Sheet } from '../../components/overlays/Sheet';
import { translate } from '../../i18n/translate';
import { useCurrentProfile } from '../../services/data/useCurrentProfile';
import { useIsPatient } from '../../services/data/useIsPatient';
import { describeError } from '../shared/describeError';

type OwnershipSheetProps = {
  subject: 'phone' | 'vendor';
  /** What else connecting will change. */
  consequences?: string[];
  onConnect: () => Promise<void>;
  onClose: () => void;
};

/** Connects only after the user states that the data is the patient's. */
export function OwnershipSheet({
  subject,
  consequences = [],
  onConnect,
  onClose,
}: OwnershipSheetProps): ReactElement {
  const { name } = useCurrentProfile();
  const choiceKeys = { patient: useIsPatient() ? 'own' : 'patient', other: 'other' } as const;
  const [owner, setOwner] = useState<'patient' | 'other' | null>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const title = translate(`devices.ownership.${subject}Title`);
  const history = translate('devices.ownership.history', { name, count: FIRST_IMPORT_DAY_COUNT });

  // The sheet stays open meanwhile: iOS cannot present a dialog during a modal's dismissal.
  function connectAndClose(): Promise<void> {
    setErrorMessage(null);
    return onConnect().then(onClose, (error: unknown) => setErrorMessage(describeError(error)));
  }

  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <Button
          label={translate('devices.ownership.continue')}
          isDisabled={owner !== 'patient'}
          onPress={connectAndClose}
        />
      }
    >
      <Column gap="xs" role="radiogroup" aria-label={title}>
        {(['patient', 'other'] as const).map((choice) => (
          <ChoiceCard
            key={choice}
            title={translate(`devices.ownership.${choiceKeys[choice]}`, { name })}
            description={translate(`devices.ownership.${choiceKeys[choice]}Detail`, { name })}
            isSelected={owner === choice}
            onPress={() => setOwner(choice)}
          />
        ))}
      </Column>
      {owner === 'patient' && <Banner message={[history, ...consequences].join(' ')} />}
      {owner === 'other' && (
        <Banner message={translate(`devices.ownership.${subject}Refusal`, { name })} />
      )}
      {errorMessage && <Banner tone="error" message={errorMessage} />}
    </Sheet>
  );
}
