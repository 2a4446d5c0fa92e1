import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { useRef, useState, type ReactElement } from 'react';
import { normalizeBarcode } from '../../../../domain/foods/barcode.ts';
import type { FoodLibrary } from '../../../../domain/foods/foodLibrary.ts';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { TextField } from '../../../components/forms/TextField';
import { ScreenLayout } from '../../../components/layout/ScreenLayout';
import { StackHeader } from '../../../components/layout/StackHeader';
import { runPressHandler } from '../../../components/usePressHandler';
import { translate } from '../../../i18n/translate';
import type { StackParams } from '../../../navigation/routeTypes';
import { useCurrentProfile } from '../../../services/data/useCurrentProfile';
import { lookUpBarcode } from '../../../services/foods/lookUpBarcode';
import { useApiClient } from '../../../services/session/useApiClient';
import type { LogTarget } from '../routes';
import { CameraCard } from './CameraCard';

type BarcodeFormProps = { target: LogTarget; library: FoodLibrary };

type LookupStatus = 'idle' | 'invalid' | 'pending' | 'unavailable';

export function BarcodeForm({ target, library }: BarcodeFormProps): ReactElement {
  const navigation = useNavigation<NativeStackNavigationProp<StackParams>>();
  const api = useApiClient();
  const profile = useCurrentProfile();
  const [text, setText] = useState('');
  const [status, setStatus] = useState<LookupStatus>('idle');
  const lastScannedCodeRef = useRef('');

  function openCustomFoodEditor(barcode: string): void {
    navigation.replace('CustomFoodEditor', { barcode, logTarget: target });
  }

  async function findFood(barcode: string): Promise<void> {
    if (normalizeBarcode(barcode) === null) return setStatus('invalid');

    setStatus('pending');
    const lookup = await lookUpBarcode(barcode, library, api);
    if (!navigation.isFocused()) return;
    if (lookup.status === 'unavailable') setStatus('unavailable');
    else if (lookup.status === 'unknown') openCustomFoodEditor(barcode);
    else navigation.replace('Portion', { ...target, food: lookup.food, barcode });
  }

  function handleScan(code: string): void {
    // The camera reports a barcode on every frame that shows it.
    if (code === lastScannedCodeRef.current || status === 'pending') return;
    lastScannedCodeRef.current = code;
    setText(code);
    void runPressHandler(() => findFood(code));
  }

  return (
    <ScreenLayout
      header={<StackHeader title={translate('logging.barcode.title')} subtitle={profile.name} />}
      footer={<Button label={translate('logging.barcode.lookUp')} onPress={() => findFood(text)} />}
    >
      <CameraCard isLookingUp={status === 'pending'} onScan={handleScan} />
      {status === 'unavailable' && (
        <Banner
          icon="cloud-offline-outline"
          title={translate('logging.barcode.unavailableTitle')}
          message={translate('logging.barcode.unavailableMessage')}
          action={{
            label: translate('logging.barcode.addFromLabel'),
            onPress: () => openCustomFoodEditor(text),
          }}
        />
      )}
      <TextField
        label={translate('logging.barcode.field')}
        icon="barcode-outline"
        inputMode="numeric"
        maxLength={20}
        maxFontSizeMultiplier={1.6}
        value={text}
        error={status === 'invalid' ? translate('logging.barcode.invalid') : undefined}
        onChangeText={(nextText) => {
          setText(nextText);
          setStatus('idle');
        }}
        onSubmitEditing={() => runPressHandler(() => findFood(text))}
      />
    </ScreenLayout>
  );
}
