import type { ReactElement } from 'react';
import { translate } from '../../../i18n/translate';
import type { StackScreenProps } from '../../../navigation/routeTypes';
import { RecordScreen } from '../../shared/RecordScreen';
import { CustomFoodForm } from './CustomFoodForm';

export function CustomFoodEditorScreen(props: StackScreenProps<'CustomFoodEditor'>): ReactElement {
  const { foodId } = props.route.params;
  if (!foodId) return <CustomFoodForm {...props} />;

  const title = translate('ownFoods.food.editTitle');
  return (
    <RecordScreen title={title} collection="custom-foods" id={foodId} isEditor>
      {(record) => <CustomFoodForm {...props} record={record} />}
    </RecordScreen>
  );
}
