import { DELETION_CONFIRMATION } from '../../../../domain/accounts/deletionConfirmation.ts';
import type { Config } from '../../config/config.ts';
import type { ErrorCode } from '../../http/HttpError.ts';
import { escapeHtml, renderEmailLink, renderPage } from './html.ts';

const REFUSAL_TEXTS: Partial<Record<ErrorCode, string>> = {
  invalid_request: `Enter your email and password, and type ${DELETION_CONFIRMATION} to confirm.`,
  invalid_credentials: "That email and password don't match an account.",
  rate_limited: 'Too many attempts. Wait a minute and try again.',
  shared_profiles_owned:
    'You own a profile that other people use. Transfer it to one of them in the app, or check ' +
    'the box below to delete it for everyone.',
};

type Refusal = { code: ErrorCode; email: string };

function renderRefusal({ code }: Refusal): string {
  const text = REFUSAL_TEXTS[code] ?? 'Something went wrong. Try again.';
  return `<p role="alert"><strong>Nothing was deleted.</strong> ${escapeHtml(text)}</p>`;
}

export function renderAccountDeletionForm(config: Config, refusal?: Refusal): string {
  // Offered only after the refusal has explained it, so that nobody checks it in passing.
  const sharedProfilesField = `<label><input type="checkbox" name="deleteSharedProfiles">
    Also delete the shared profiles I own, for everyone</label>`;

  return renderPage(
    'Delete your account',
    `${refusal ? renderRefusal(refusal) : ''}
    <p>This deletes your account and every profile that only you can open, with all their entries,
      records and reports. Access ends at once, and the data is erased within 30 days. It can't be
      undone. Entries you wrote in someone else's profile stay, without your name.</p>
    <p>To keep a copy, first use "Export my data" in the app.</p>
    <form method="post">
      <label>Email <input type="email" name="email" autocomplete="username" required
        value="${escapeHtml(refusal?.email ?? '')}"></label>
      <label>Password <input type="password" name="password" autocomplete="current-password"
        required></label>
      <label>Type ${DELETION_CONFIRMATION} to confirm
        <input name="confirmation" autocomplete="off" required></label>
      ${refusal?.code === 'shared_profiles_owned' ? sharedProfilesField : ''}
      <button>Delete my account</button>
    </form>
    <p>Forgot your password? Reset it in the app, or write to
      ${renderEmailLink(config.CONTACT_EMAIL)}. See also the <a href="privacy">privacy notice</a>.</p>`,
  );
}

export function renderAccountDeletedPage(): string {
  return renderPage(
    'Your account is deleted',
    `<p>The remaining data will be erased within 30 days. To erase the copy on your phone, remove
      the app.</p>`,
  );
}
