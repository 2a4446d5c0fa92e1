import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { ProfileUnits } from '../../../domain/profiles/profile.ts';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/overlays/Sheet';
import { translate } from '../../i18n/translate';
import { useProfileActions } from '../../services/data/useProfileActions';
import type { LocalProfile } from '../../storage/recordTypes';
import { UnitChoices } from './UnitChoices';

type UnitsSheetProps = { profile: LocalProfile; onClose: () => void };

/** Saves each choice at once. */
export function UnitsSheet({ profile, onClose }: UnitsSheetProps): ReactElement {
  const navigation = useNavigation();
  const { saveProfile } = useProfileActions();
  const { units } = profile;

  async function saveUnits(changes: Partial<ProfileUnits>): Promise<void> {
    await saveProfile({ ...profile, units: { ...units, ...changes } }, profile.id);
  }

  function openLimits(): void {
    onClose();
    navigation.navigate('LimitsAndUnits');
  }

  return (
    <Sheet
      title={translate('settings.units.title')}
      subtitle={translate('settings.units.scope', { name: profile.name })}
      onClose={onClose}
    >
      <UnitChoices
        weightUnit={units.weight}
        labUnit={units.lab}
        onChangeWeightUnit={(weight) => saveUnits({ weight })}
        onChangeLabUnit={(lab) => saveUnits({ lab })}
      />
      <ListCard>
        <ListRow
          title={translate('settings.units.exchanges')}
          subtitle={translate('settings.units.exchangesDetail')}
          onPress={openLimits}
        />
      </ListCard>
    </Sheet>
  );
}
