import { z } from 'zod';
import {
  EMERGENCY_CARD_LIMITS,
  type EmergencyCard,
} from '../../../../../domain/profiles/emergencyCard.ts';
import { createTextSchema } from '../../../http/fieldSchemas.ts';

const contactSchema = z.object({
  name: createTextSchema(EMERGENCY_CARD_LIMITS.contactNameLength),
  phone: createTextSchema(EMERGENCY_CARD_LIMITS.phoneLength),
});

export const emergencyCardSchema = z.object({
  conditionDetails: createTextSchema(EMERGENCY_CARD_LIMITS.conditionDetailsLength).default(''),
  sickDayPlan: createTextSchema(EMERGENCY_CARD_LIMITS.sickDayPlanLength).default(''),
  contacts: z.array(contactSchema).max(EMERGENCY_CARD_LIMITS.contactCount).default([]),
}) satisfies z.ZodType<EmergencyCard>;
