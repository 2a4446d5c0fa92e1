import { randomUUID } from 'node:crypto';
import {
  CLIENT_ID,
  getOrCreateAccount,
  SCOPE_PREFIX,
  type DoubleRequest,
  type DoubleResponse,
  type DoubleState,
} from './doubleState.ts';

const REQUIRED_PARAMETERS = {
  client_id: CLIENT_ID,
  response_type: 'code',
  code_challenge_method: 'S256',
};

export const SCOPE_LABELS = {
  'activity_and_fitness.readonly': 'Activity and fitness',
  'health_metrics_and_measurements.readonly': 'Health metrics',
  'sleep.readonly': 'Sleep',
};

const CONSENT_PAGE = `<!doctype html>
<html lang="en">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>Google Health double</title>
  <style>
    body { font: 1rem/1.5 system-ui, sans-serif; max-width: 24rem; margin: 2rem auto; padding: 0 1rem; }
    label { display: block; margin: 0.75rem 0; }
    input, button { font: inherit; padding: 0.5rem 1rem; }
  </style>
  <h1>Plumtally wants access to your health data</h1>
  <p>This page stands in for Google. Its accounts hold sample data.</p>
  <form method="post">
    <label>Account <input name="account" value="demo" pattern="[A-Za-z0-9\\-]+" required></label>
    ${Object.entries(SCOPE_LABELS)
      .map(
        ([scope, label]) =>
          `<label><input type="checkbox" name="scope" value="${scope}" checked> ${label}</label>`,
      )
      .join('')}
    <label><input type="checkbox" name="hasNoHealthProfile"> This account never used Fitbit</label>
    <button name="decision" value="allow">Allow</button>
    <button name="decision" value="deny">Cancel</button>
  </form>
</html>`;

function issueCode(state: DoubleState, form: URLSearchParams, parameters: URLSearchParams): string {
  const account = getOrCreateAccount(state, form.get('account') ?? '');
  const requestedScopes = parameters.get('scope')?.split(' ') ?? [];
  account.hasHealthProfile = !form.has('hasNoHealthProfile');
  account.scopes = form
    .getAll('scope')
    .map((scope) => SCOPE_PREFIX + scope)
    .filter((scope) => requestedScopes.includes(scope));

  const code = `code-${randomUUID()}`;
  state.pendingCodes.set(code, { account, parameters });
  return code;
}

/** Shows the form on GET and redirects on POST. With `display=popup`, it messages the opener. */
export function handleConsent(state: DoubleState, request: DoubleRequest): DoubleResponse {
  const parameters = request.url.searchParams;
  for (const [name, expected] of Object.entries(REQUIRED_PARAMETERS)) {
    if (parameters.get(name) !== expected) {
      return { status: 400, body: `${name} must be ${expected}` };
    }
  }
  if (request.method === 'GET') return { status: 200, body: CONSENT_PAGE };

  const form = new URLSearchParams(request.body);
  const redirectUrl = new URL(parameters.get('redirect_uri') ?? '');
  redirectUrl.searchParams.set('state', parameters.get('state') ?? '');
  if (form.get('decision') === 'allow') {
    redirectUrl.searchParams.set('code', issueCode(state, form, parameters));
  } else {
    redirectUrl.searchParams.set('error', 'access_denied');
  }

  if (parameters.get('display') !== 'popup') {
    return { status: 302, headers: { Location: redirectUrl.href } };
  }
  const script = `opener.postMessage(${JSON.stringify(redirectUrl.href)}, '*')`;
  return { status: 200, body: `<script>${script}</script>` };
}
