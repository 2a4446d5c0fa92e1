import { renderUnicodeCompact } from 'uqr';
import { DEMO_LOGINS } from '../seed/demoAccounts.ts';
import type { DevelopmentSettings } from './developmentSettings.ts';

export function formatSummary(settings: DevelopmentSettings): string {
  const { appHost, metroPort, apiUrl, isLoopbackOnly } = settings;
  const metroUrl = encodeURIComponent(`http://${appHost}:${metroPort}`);
  const phoneUrl = `plumtally://expo-development-client/?url=${metroUrl}`;
  const phoneHint = isLoopbackOnly
    ? 'Simulators only. For a phone on your network, restart with HOST=0.0.0.0.'
    : 'Scan the code on a phone that has the development build.';

  return [
    '',
    renderUnicodeCompact(phoneUrl, { border: 2 }),
    '',
    `Phone    ${phoneUrl}`,
    `         ${phoneHint}`,
    // The preview's SQLite needs a secure context, which plain HTTP gives on loopback only.
    `Preview  http://127.0.0.1:${metroPort}/index.html`,
    `API      ${apiUrl}`,
    ...Object.entries(DEMO_LOGINS).map(
      ([role, { email, password }]) => `Login    ${email} / ${password} (${role})`,
    ),
    '',
    'Press Ctrl+C to stop.',
  ].join('\n');
}
