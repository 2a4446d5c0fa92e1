import type { ReactNode } from 'react';
import type { Locality } from '../../../../domain/places/place.ts';
import { AppText } from '../../../components/AppText';
import { Chip } from '../../../components/Chip';
import { ChipRow } from '../../../components/ChipRow';
import { Column } from '../../../components/layout/Column';
import { translate } from '../../../i18n/translate';

type LocalityAlternativesProps = {
  localities: Locality[];
  selectedIndex: number;
  onSelect: (index: number) => void;
};

export function LocalityAlternatives({
  localities,
  selectedIndex,
  onSelect,
}: LocalityAlternativesProps): ReactNode {
  if (localities.length < 2) return null;
  return (
    <Column>
      <AppText variant="secondary">{translate('discover.nearby.alternatives')}</AppText>
      <ChipRow>
        {localities.map(
          ({ label }, index) =>
            index !== selectedIndex && (
              <Chip key={index} label={label} onPress={() => onSelect(index)} />
            ),
        )}
      </ChipRow>
    </Column>
  );
}
