import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { IconName } from '../../components/Icon';
import { ActionSheet, type SheetAction } from '../../components/overlays/ActionSheet';
import { translate } from '../../i18n/translate';

function createAction(
  kind: 'food' | 'formula' | 'recipe',
  icon: IconName,
  onPress: () => void,
): SheetAction {
  const label = translate(`ownFoods.kinds.${kind}.label`);
  return { label, description: translate(`ownFoods.kinds.${kind}.description`), icon, onPress };
}

export function NewOwnFoodSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { navigate } = useNavigation();
  return (
    <ActionSheet
      title={translate('common.add')}
      actions={[
        createAction('food', 'nutrition-outline', () => navigate('CustomFoodEditor', {})),
        createAction('formula', 'flask-outline', () =>
          navigate('CustomFoodEditor', { isFormula: true }),
        ),
        createAction('recipe', 'restaurant-outline', () => navigate('RecipeEditor', {})),
      ]}
      onClose={onClose}
    />
  );
}
