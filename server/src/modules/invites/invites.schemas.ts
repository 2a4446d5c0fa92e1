import { z } from 'zod';
import { INVITE_ROLES, INVITE_STATUSES } from '../../../../domain/invites/invite.ts';
import { idSchema, instantSchema } from '../../http/fieldSchemas.ts';
import { typedCodeSchema } from '../auth/auth.schemas.ts';

export const inviteSchema = z
  .object({
    code: z.string(),
    profileId: idSchema,
    role: z.enum(INVITE_ROLES),
    status: z.enum(INVITE_STATUSES),
    createdBy: idSchema,
    expiresAt: instantSchema,
  })
  .meta({ id: 'Invite' });

export type Invite = z.output<typeof inviteSchema>;

export const inviteBodySchema = z
  .object({ role: z.enum(INVITE_ROLES).default('caregiver') })
  .prefault({});

export const inviteCodeSchema = z.object({ code: typedCodeSchema });
