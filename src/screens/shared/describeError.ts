import { ApiError } from '../../api/ApiError';
import { translate } from '../../i18n/translate';

/** Returns the sentence that tells the user why a request or a save failed. */
export function describeError(error: unknown): string {
  if (!(error instanceof ApiError)) return translate('errors.unexpected');
  // A newer server can send a code that this build does not know.
  return translate(`errors.codes.${error.code}`, { defaultValue: translate('errors.unexpected') });
}
