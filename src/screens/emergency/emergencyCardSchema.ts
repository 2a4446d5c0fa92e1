import { z } from 'zod';
import { EMERGENCY_CARD_LIMITS, toDialString } from '../../../domain/profiles/emergencyCard.ts';
import { createOptionalTextSchema } from '../../components/forms/fieldSchemas';
import { translate } from '../../i18n/translate';

const contactSchema = z
  .object({
    name: createOptionalTextSchema(EMERGENCY_CARD_LIMITS.contactNameLength),
    phone: createOptionalTextSchema(EMERGENCY_CARD_LIMITS.phoneLength),
  })
  .refine(({ name, phone }) => name !== '' || phone === '', {
    path: ['name'],
    message: translate('emergency.editor.contactNameMissing'),
  })
  .refine(({ name, phone }) => toDialString(phone) !== null || name + phone === '', {
    path: ['phone'],
    message: translate('emergency.editor.contactPhoneInvalid'),
  });

export const emergencyCardSchema = z.object({
  conditionDetails: createOptionalTextSchema(EMERGENCY_CARD_LIMITS.conditionDetailsLength),
  sickDayPlan: createOptionalTextSchema(EMERGENCY_CARD_LIMITS.sickDayPlanLength),
  contacts: z
    .array(contactSchema)
    .transform((contacts) => contacts.filter(({ name }) => name !== '')),
});
