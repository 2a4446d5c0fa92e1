import * as v from 'valibot';
import { toDialString } from '../../../domain/profiles/dialString.ts';
import { EMERGENCY_CARD_LIMITS } from '../../../domain/profiles/emergencyCard.ts';
import { createOptionalTextSchema } from '../../components/forms/fieldSchemas';
import { translate } from '../../i18n/translate';

const contactSchema = v.pipe(
  v.object({
    name: createOptionalTextSchema(EMERGENCY_CARD_LIMITS.contactNameLength),
    phone: createOptionalTextSchema(EMERGENCY_CARD_LIMITS.phoneLength),
  }),
  v.forward(
    v.check(
      ({ name, phone }) => name !== '' || phone === '',
      translate('emergency.editor.contactNameMissing'),
    ),
    ['name'],
  ),
  v.forward(
    v.check(
      ({ name, phone }) => toDialString(phone) !== null || name + phone === '',
      translate('emergency.editor.contactPhoneInvalid'),
    ),
    ['phone'],
  ),
);

export const emergencyCardSchema = v.object({
  conditionDetails: createOptionalTextSchema(EMERGENCY_CARD_LIMITS.conditionDetailsLength),
  sickDayPlan: createOptionalTextSchema(EMERGENCY_CARD_LIMITS.sickDayPlanLength),
  contacts: v.pipe(
    v.array(contactSchema),
    v.filterItems(({ name }) => name !== ''),
  ),
});
