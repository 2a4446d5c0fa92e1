import type { ReactElement } from 'react';
import { translate } from '../../../i18n/translate';
import type { StackScreenProps } from '../../../navigation/routeTypes';
import { useFoodLibrary } from '../../../services/foods/useFoodLibrary';
import { QueryScreen } from '../../shared/QueryScreen';
import { BarcodeForm } from './BarcodeForm';

export function BarcodeScreen({ route }: StackScreenProps<'Barcode'>): ReactElement {
  return (
    <QueryScreen title={translate('logging.barcode.title')} query={useFoodLibrary()}>
      {(library) => <BarcodeForm target={route.params} library={library} />}
    </QueryScreen>
  );
}
