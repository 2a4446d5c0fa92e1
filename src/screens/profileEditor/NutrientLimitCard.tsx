import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { isAminoAcid, type TrackedNutrientKey } from '../../../domain/nutrition/nutrients.ts';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/layout/Row';
import { ActionSheet, type SheetAction } from '../../components/overlays/ActionSheet';
import { SPACING } from '../../design/tokens';
import { translate } from '../../i18n/translate';
import { BoundFields } from './BoundFields';
import { ExchangeFields } from './ExchangeFields';
import { isExchangeSizeMissing, readLimit } from './limitInput';
import { describeNutrient, formatNutrientTitle } from './nutrientText';
import { findLimitErrors } from './profileFormSchema';
import { ProteinBasisField } from './ProteinBasisField';
import { useProfileField } from './useProfileField';

type NutrientLimitCardProps = {
  nutrient: TrackedNutrientKey;
  hasPrimaryBadge: boolean;
  menuActions: SheetAction[];
};

export function NutrientLimitCard({
  nutrient,
  hasPrimaryBadge,
  menuActions,
}: NutrientLimitCardProps): ReactElement {
  const { value: input, setValue: setInput, error } = useProfileField(`limits.${nutrient}`);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const name = formatNutrientTitle(nutrient);
  const description = nutrient === 'protein_g' ? undefined : describeNutrient(nutrient);
  const errors = error ? findLimitErrors(input) : {};

  return (
    <Card>
      <Row justify="space-between">
        <Row wrap style={styles.title}>
          <AppText variant="bodyStrong">{name}</AppText>
          {hasPrimaryBadge && <Badge label={translate('limits.primary')} tone="accent" />}
        </Row>
        {menuActions.length > 0 && (
          <Row style={styles.menuButton}>
            <IconButton
              icon="ellipsis-horizontal"
              variant="plain"
              color="secondaryText"
              label={translate('limits.options', { nutrient: name })}
              onPress={() => setIsMenuOpen(true)}
            />
          </Row>
        )}
      </Row>
      {description ? <AppText variant="secondary">{description}</AppText> : null}
      {isAminoAcid(nutrient) && (
        <ExchangeFields
          nutrientName={name}
          input={input}
          error={errors.exchangeSize}
          onChange={setInput}
        />
      )}
      {/* Without a size, a number meant as exchanges would be stored as milligrams. */}
      {!isExchangeSizeMissing(input) && (
        <BoundFields nutrient={nutrient} input={input} errors={errors} onChange={setInput} />
      )}
      {nutrient === 'protein_g' && readLimit(input) && <ProteinBasisField />}
      {isMenuOpen && (
        <ActionSheet title={name} actions={menuActions} onClose={() => setIsMenuOpen(false)} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1 },
  menuButton: { margin: -SPACING.sm },
});
