import type { ReactElement } from 'react';
import { getUnitSymbol } from '../../../domain/labs/labUnits.ts';
import type { CheckedResult, UnitWarning } from '../../../domain/labs/unitCheck.ts';
import { Banner } from '../../components/Banner';
import { formatLabValue } from '../../i18n/formatLab';
import { translate } from '../../i18n/translate';

type UnitCheckBannerProps = {
  result: CheckedResult;
  warning: UnitWarning;
  onChangeUnit?: (unit: string) => void;
};

export function UnitCheckBanner({
  result,
  warning,
  onChangeUnit,
}: UnitCheckBannerProps): ReactElement {
  const { alternative, reference } = warning;
  const message = alternative
    ? translate('labs.unitCheck.alternative', {
        reported: formatLabValue({ ...result, unit: alternative.unit }),
        converted: formatLabValue({ ...result, value: alternative.convertedValue }),
      })
    : translate(`labs.unitCheck.farFrom.${reference}`, { unit: getUnitSymbol(result.unit) });
  const action =
    alternative && onChangeUnit
      ? {
          label: translate('labs.unitCheck.changeUnit', { unit: alternative.unit }),
          onPress: () => onChangeUnit(alternative.unit),
        }
      : undefined;

  return (
    <Banner
      icon="help-circle-outline"
      tone="violet"
      title={translate('labs.unitCheck.title')}
      message={message}
      action={action}
    />
  );
}
