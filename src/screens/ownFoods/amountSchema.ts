import * as v from 'valibot';
import { optionalNumberSchema } from '../../components/forms/fieldSchemas';
import { formatNumber } from '../../i18n/formatNumber';
import { translate } from '../../i18n/translate';

/** Accepts empty text as null, and otherwise a number in (0, `maxAmount`]. */
export function createOptionalAmountSchema(
  maxAmount: number,
): v.GenericSchema<string, number | null> {
  return v.pipe(
    optionalNumberSchema,
    v.check((amount) => amount !== 0, translate('logging.portion.amountNotPositive')),
    v.check(
      (amount) => amount === null || amount <= maxAmount,
      translate('logging.portion.amountTooLarge', { maximum: formatNumber(maxAmount) }),
    ),
  );
}
