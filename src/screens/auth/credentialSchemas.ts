import { z } from 'zod';
import {
  isValidEmail,
  MAX_PASSWORD_LENGTH,
  MIN_PASSWORD_LENGTH,
} from '../../../domain/accounts/credentials.ts';
import { CODE_LENGTH, normalizeCode } from '../../../domain/invites/oneTimeCode.ts';
import { translate } from '../../i18n/translate';

export const emailSchema = z.string().trim().refine(isValidEmail, translate('auth.emailInvalid'));

export const currentPasswordSchema = z.string().min(1, translate('auth.passwordMissing'));

export const PASSWORD_RULE = translate('auth.passwordRule', { minLength: MIN_PASSWORD_LENGTH });

export const newPasswordSchema = z
  .string()
  .min(MIN_PASSWORD_LENGTH, PASSWORD_RULE)
  .max(
    MAX_PASSWORD_LENGTH,
    translate('common.validation.tooLong', { maxLength: MAX_PASSWORD_LENGTH }),
  );

export const oneTimeCodeSchema = z
  .string()
  .transform(normalizeCode)
  .pipe(z.string().length(CODE_LENGTH, translate('auth.wrongCodeLength')));
