import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import {
  getNutrientUnit,
  isAminoAcid,
  type TrackedNutrientKey,
} from '../../../domain/nutrition/nutrients.ts';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { TextField } from '../../components/forms/TextField';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/layout/Row';
import { ActionSheet, type SheetAction } from '../../components/overlays/ActionSheet';
import { SPACING } from '../../design/tokens';
import { formatNumber } from '../../i18n/formatNumber';
import { formatNutrientName } from '../../i18n/formatNutrient';
import { translate } from '../../i18n/translate';
import { describeNutrient } from './describeNutrient';
import { ExchangeFields } from './ExchangeFields';
import { changeBoundText, readExchangeSizeMg, readLimit, type BoundName } from './limitInput';
import { findLimitErrors } from './profileFormSchema';
import { ProteinBasisField } from './ProteinBasisField';
import { useProfileField } from './useProfileField';

type NutrientLimitCardProps = {
  nutrient: TrackedNutrientKey;
  hasPrimaryBadge: boolean;
  menuActions: SheetAction[];
};

const BOUND_NAMES: readonly BoundName[] = ['min', 'max'];

export function NutrientLimitCard({
  nutrient,
  hasPrimaryBadge,
  menuActions,
}: NutrientLimitCardProps): ReactElement {
  const { value: input, setValue: setInput, error } = useProfileField(`limits.${nutrient}`);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const name = formatNutrientName(nutrient);
  const description = nutrient === 'protein_g' ? undefined : describeNutrient(nutrient);
  const errors = error ? findLimitErrors(input) : {};
  const isInExchanges = readExchangeSizeMg(input) !== null;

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
      <Row align="flex-start" wrap>
        {BOUND_NAMES.map((boundName) => {
          const { text, amount } = input[boundName];
          return (
            <TextField
              key={boundName}
              label={translate(`limits.bounds.${boundName}`)}
              aria-label={translate(`limits.boundLabels.${boundName}`, { nutrient: name })}
              inputMode="decimal"
              value={text}
              onChangeText={(changedText) =>
                setInput(changeBoundText(input, boundName, changedText))
              }
              suffix={
                isInExchanges ? translate('limits.exchangesSuffix') : getNutrientUnit(nutrient)
              }
              hint={
                isInExchanges && amount !== null
                  ? translate('limits.boundInMg', { amount: formatNumber(amount) })
                  : undefined
              }
              error={errors[boundName]}
              style={styles.bound}
            />
          );
        })}
      </Row>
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
  bound: { flexGrow: 1, flexBasis: 110 },
});
