import * as v from 'valibot';
import {
  isValidEmail,
  MAX_PASSWORD_LENGTH,
  MIN_PASSWORD_LENGTH,
} from '../../../domain/accounts/credentials.ts';
import { CODE_LENGTH, normalizeCode } from '../../../domain/invites/oneTimeCode.ts';
import { translate } from '../../i18n/translate';

export const emailSchema = v.pipe(
  v.string(),
  v.trim(),
  v.check(isValidEmail, translate('auth.emailInvalid')),
);

export const currentPasswordSchema = v.pipe(
  v.string(),
  v.nonEmpty(translate('auth.passwordMissing')),
);

export const PASSWORD_RULE = translate('auth.passwordRule', { minLength: MIN_PASSWORD_LENGTH });

export const newPasswordSchema = v.pipe(
  v.string(),
  v.minCodePoints(MIN_PASSWORD_LENGTH, PASSWORD_RULE),
  v.maxCodePoints(
    MAX_PASSWORD_LENGTH,
    translate('common.validation.tooLong', { maxLength: MAX_PASSWORD_LENGTH }),
  ),
);

export const oneTimeCodeSchema = v.pipe(
  v.string(),
  v.transform(normalizeCode),
  v.length(CODE_LENGTH, translate('auth.wrongCodeLength')),
);
