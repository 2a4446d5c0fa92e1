import type { ReactElement } from 'react';
import type { CustomFood } from '../../../../domain/foods/customFood.ts';
import { createCustomFoodSnapshot } from '../../../../domain/foods/snapshots.ts';
import { Banner } from '../../../components/Banner';
import { Card } from '../../../components/Card';
import { FormScreen } from '../../../components/forms/FormScreen';
import { FormTextField } from '../../../components/forms/FormTextField';
import { useSchemaForm } from '../../../components/forms/useSchemaForm';
import { useUnsavedChangesGuard } from '../../../components/forms/useUnsavedChangesGuard';
import { ListCard } from '../../../components/ListCard';
import { playSaveHaptic } from '../../../components/playSaveHaptic';
import { SectionLabel } from '../../../components/SectionLabel';
import { translate } from '../../../i18n/translate';
import type { StackScreenProps } from '../../../navigation/routeTypes';
import { useCurrentProfile } from '../../../services/data/useCurrentProfile';
import { useRecordWriter } from '../../../services/data/useRecordWriter';
import { useFoodLibrary } from '../../../services/foods/useFoodLibrary';
import type { LocalRecord } from '../../../storage/recordTypes';
import { DeleteOwnFoodSection } from '../DeleteOwnFoodSection';
import { createCustomFoodSchema } from './customFoodSchema';
import { createBlankValues, createFoodValues } from './customFoodValues';
import { FoodGroupCard } from './FoodGroupCard';
import { FoodSwitch } from './FoodSwitch';
import { LabelBasisFields } from './LabelBasisFields';
import { NutrientFields } from './NutrientFields';

type CustomFoodFormProps = StackScreenProps<'CustomFoodEditor'> & {
  record?: LocalRecord<'custom-foods'>;
};

export function CustomFoodForm({ record, route, navigation }: CustomFoodFormProps): ReactElement {
  const { logTarget, barcode } = route.params;
  const profile = useCurrentProfile();
  const { saveRecord } = useRecordWriter();
  const customFoods = useFoodLibrary().data?.savedFoods.customFoodsById.values() ?? [];
  const otherFoods = [...customFoods].filter(({ id }) => id !== record?.id);
  const { control, handleSubmit, formState } = useSchemaForm(
    createCustomFoodSchema(otherFoods),
    record ? createFoodValues(record) : createBlankValues(route.params),
  );
  const { leaveScreen } = useUnsavedChangesGuard(formState.isDirty);

  async function saveFood(fields: CustomFood): Promise<void> {
    const foodId = await saveRecord('custom-foods', fields, record?.id);
    playSaveHaptic();
    if (!logTarget) return leaveScreen();
    const food = createCustomFoodSnapshot(foodId, fields);
    leaveScreen(() => navigation.replace('Portion', { ...logTarget, food }));
  }

  return (
    <FormScreen
      title={translate(`ownFoods.food.${record ? 'editTitle' : 'newTitle'}`)}
      subtitle={profile.name}
      onSubmit={handleSubmit(saveFood)}
      fieldErrors={formState.errors}
    >
      {barcode ? (
        <Banner icon="barcode-outline" message={translate('ownFoods.food.unknownBarcode')} />
      ) : null}
      <FormTextField control={control} name="name" label={translate('ownFoods.name')} />
      <FormTextField control={control} name="brand" label={translate('ownFoods.food.brand')} />
      <ListCard>
        <FoodSwitch control={control} name="isFormula" />
        <FoodSwitch control={control} name="hasAspartame" />
      </ListCard>
      <Card>
        <SectionLabel label={translate('ownFoods.food.labelSection')} />
        <LabelBasisFields control={control} />
        <NutrientFields control={control} />
      </Card>
      <FoodGroupCard control={control} />
      <FormTextField
        control={control}
        name="barcode"
        label={translate('ownFoods.food.barcode')}
        inputMode="numeric"
      />
      {record && (
        <DeleteOwnFoodSection
          collection="custom-foods"
          record={record}
          label={translate('ownFoods.food.delete')}
          onDeleted={() => leaveScreen()}
        />
      )}
    </FormScreen>
  );
}
