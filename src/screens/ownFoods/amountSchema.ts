import type { z } from 'zod';
import { optionalNumberSchema } from '../../components/forms/fieldSchemas';
import { formatNumber } from '../../i18n/formatNumber';
import { translate } from '../../i18n/translate';

/** Accepts empty text as null, and otherwise a number in (0, `maxAmount`]. */
export function createOptionalAmountSchema(maxAmount: number): z.ZodType<number | null, string> {
  return optionalNumberSchema
    .refine((amount) => amount !== 0, translate('logging.portion.amountNotPositive'))
    .refine(
      (amount) => amount === null || amount <= maxAmount,
      translate('logging.portion.amountTooLarge', { maximum: formatNumber(maxAmount) }),
    );
}
