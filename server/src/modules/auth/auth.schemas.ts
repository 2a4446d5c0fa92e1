import { z } from 'zod';
import {
  isValidEmail,
  MAX_EMAIL_LENGTH,
  MAX_PASSWORD_LENGTH,
  MIN_PASSWORD_LENGTH,
  normalizeEmail,
} from '../../../../domain/accounts/credentials.ts';
import { normalizeCode } from '../../../../domain/invites/oneTimeCode.ts';
import { createTextSchema, pastDateSchema } from '../../http/fieldSchemas.ts';
import { userNameSchema, userSchema } from '../account/account.schemas.ts';

const MAX_TOKEN_LENGTH = 200;

export const emailSchema = createTextSchema(MAX_EMAIL_LENGTH)
  .overwrite(normalizeEmail)
  .refine(isValidEmail, 'must be an email address');

export const currentPasswordSchema = z.string().max(MAX_PASSWORD_LENGTH);
export const newPasswordSchema = currentPasswordSchema.min(MIN_PASSWORD_LENGTH);

export const typedCodeSchema = createTextSchema(MAX_TOKEN_LENGTH).overwrite(normalizeCode);

export const credentialsSchema = z.object({ email: emailSchema, password: currentPasswordSchema });
export type Credentials = z.output<typeof credentialsSchema>;

export const registrationSchema = z.object({
  email: emailSchema,
  password: newPasswordSchema,
  birthDate: pastDateSchema,
  name: userNameSchema.default(null),
});
export type Registration = z.output<typeof registrationSchema>;

export const refreshTokenSchema = z.object({ refreshToken: z.string().max(MAX_TOKEN_LENGTH) });

export const sessionSchema = z
  .object({ accessToken: z.string(), refreshToken: z.string(), user: userSchema })
  .meta({ id: 'Session' });
export type Session = z.output<typeof sessionSchema>;
