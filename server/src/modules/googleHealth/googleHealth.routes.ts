import { z } from 'zod';
import { VENDOR_RETURN_URL } from '../../../../domain/activity/vendorAuthorization.ts';
import { withTransaction } from '../../db/transaction.ts';
import type { Dependencies } from '../../dependencies.ts';
import { defineRoute, type Route } from '../../http/defineRoute.ts';
import { createTextSchema } from '../../http/fieldSchemas.ts';
import { HttpError } from '../../http/HttpError.ts';
import { createSharedRateLimiter } from '../../http/rateLimits.ts';
import { enqueueJob } from '../../jobs/job.ts';
import { escapeHtml, renderPage } from '../pages/html.ts';
import { lockProfileAsMember } from '../profiles/profileAccess.ts';
import { GoogleHealthError } from './client/GoogleHealthError.ts';
import { completeAuthorization, startAuthorization } from './connect.service.ts';
import { disconnectVendor } from './disconnection.ts';
import { IMPORT_ACTIVITY_JOB } from './googleHealth.jobs.ts';
import { readGoogleHealthSettings, type GoogleHealthSettings } from './googleHealthSettings.ts';
import { importVendorActivity } from './import.service.ts';

const PROFILE_PATH = '/profiles/:profileId/google-health';
const VENDOR_CALL_LIMIT = { name: 'googleHealth', limit: 20, windowSeconds: 3600 };

const redirectParametersSchema = z.object({
  state: createTextSchema(200),
  code: createTextSchema(2000),
});

/** Google's status, a 401 in particular, must not reach the app. */
function throwAsHttpError(error: unknown): never {
  if (error instanceof GoogleHealthError) throw new HttpError('vendor_unavailable', error.message);
  throw error;
}

export function createGoogleHealthRoutes({ config, pool, logger }: Dependencies): Route[] {
  const settings = readGoogleHealthSettings(config);
  const consumeVendorCall = createSharedRateLimiter(pool, VENDOR_CALL_LIMIT);

  function requireSettings(): GoogleHealthSettings {
    if (settings) return settings;
    throw new HttpError('vendor_not_configured', 'GOOGLE_HEALTH_CLIENT_ID is not set');
  }

  return [
    defineRoute(
      {
        method: 'get',
        path: '/google-health',
        summary: 'Report whether this server can connect Fitbit accounts',
        access: 'user',
        response: z.object({ isConfigured: z.boolean() }),
      },
      async () => ({ isConfigured: settings !== null }),
    ),
    defineRoute(
      {
        method: 'post',
        path: `${PROFILE_PATH}/authorizations`,
        summary: "Start the OAuth flow, and return the URL of Google's consent page",
        access: 'member',
        response: z.object({ url: z.string() }),
        status: 201,
      },
      async ({ caller }) => ({ url: await startAuthorization(pool, requireSettings(), caller) }),
    ),
    defineRoute(
      {
        method: 'get',
        path: '/google-health/callback',
        summary: "Forward Google's redirect to the app; this links nothing",
        access: 'public',
        query: redirectParametersSchema.partial(),
        response: { contentType: 'text/html' },
        status: 302,
      },
      async ({ query }) => {
        const location = `${VENDOR_RETURN_URL}?${new URLSearchParams(query)}`;
        const link = `<p><a href="${escapeHtml(location)}">Open Plumtally</a></p>`;
        return { location, content: renderPage('Return to the app', link) };
      },
    ),
    defineRoute(
      {
        method: 'post',
        path: `${PROFILE_PATH}/connection`,
        summary: 'Complete the OAuth flow that the caller started, and import 30 days',
        access: 'member',
        body: redirectParametersSchema,
        response: null,
      },
      async ({ caller, body }) => {
        const { profileId } = caller;
        const vendorSettings = requireSettings();
        await consumeVendorCall(profileId);
        await completeAuthorization(pool, vendorSettings, caller, body).catch(throwAsHttpError);
        await importVendorActivity(pool, vendorSettings, profileId).catch((error: unknown) => {
          logger.warn({ err: error }, 'First Google Health import failed; queued a retry');
          return enqueueJob(pool, IMPORT_ACTIVITY_JOB, { profileId });
        });
      },
    ),
    defineRoute(
      {
        method: 'post',
        path: `${PROFILE_PATH}/imports`,
        summary: 'Import recent days from Google now',
        access: 'member',
        response: null,
      },
      async ({ caller: { profileId } }) => {
        const vendorSettings = requireSettings();
        await consumeVendorCall(profileId);
        if (
          !(await importVendorActivity(pool, vendorSettings, profileId).catch(throwAsHttpError))
        ) {
          throw new HttpError('not_found', 'profileId has no Google Health connection');
        }
      },
    ),
    defineRoute(
      {
        method: 'delete',
        path: `${PROFILE_PATH}/connection`,
        summary: "Delete the vendor link and revoke Google's token",
        access: 'member',
        response: null,
      },
      ({ caller }) =>
        withTransaction(pool, async (client) => {
          await lockProfileAsMember(client, caller);
          await disconnectVendor(client, caller);
        }),
    ),
  ];
}
