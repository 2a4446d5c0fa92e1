import { ApiError, type ApiErrorCode } from '../../api/ApiError';
import { showToast } from '../../components/overlays/toastStore';
import { translate } from '../../i18n/translate';

/** `code` can be one that a newer server sends and this build does not know. */
export function describeErrorCode(code: string): string {
  return translate(`errors.codes.${code as ApiErrorCode}`, {
    defaultValue: translate('errors.unexpected'),
  });
}

/** Returns the sentence that tells the user why a request or a save failed. */
export function describeError(error: unknown): string {
  return error instanceof ApiError ? describeErrorCode(error.code) : translate('errors.unexpected');
}

export function showErrorToast(error: unknown): void {
  showToast({ message: describeError(error), tone: 'error' });
}
