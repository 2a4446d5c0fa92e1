import { z } from 'zod';
import { addDays } from '../../../../domain/dates/localDate.ts';
import { RESEARCH_CONSENT_TEXT_VERSION } from '../../../../domain/research/consent.ts';
import { getCurrentUtcDate } from '../../dates/getCurrentUtcDate.ts';
import type { Dependencies } from '../../dependencies.ts';
import { defineRoute, type Route } from '../../http/defineRoute.ts';
import { pastDateSchema } from '../../http/fieldSchemas.ts';
import { profileSchema } from '../profiles/profiles.schemas.ts';
import { idempotencyHeadersSchema } from '../sync/sync.schemas.ts';
import { giveConsent, withdrawConsent } from './consents.service.ts';

const consentBodySchema = z
  .object({
    textVersion: z.int().default(RESEARCH_CONSENT_TEXT_VERSION),
    localDate: pastDateSchema
      .refine((date) => date >= addDays(getCurrentUtcDate(), -1), 'must be the current date')
      .optional()
      .describe("Today on the caller's phone. Defaults to today in UTC."),
  })
  .prefault({});

const CONSENT_RESOURCE = {
  path: '/profiles/:profileId/research-consent',
  headers: idempotencyHeadersSchema,
  response: profileSchema,
};

export function createResearchRoutes({ pool }: Dependencies): Route[] {
  return [
    defineRoute(
      {
        ...CONSENT_RESOURCE,
        method: 'put',
        summary: 'Opt in to research, as an adult owner',
        access: 'owner',
        body: consentBodySchema,
      },
      ({ caller, headers, body }) =>
        giveConsent(
          pool,
          { ...caller, idempotencyKey: headers['idempotency-key'] },
          { textVersion: body.textVersion, consentDate: body.localDate ?? getCurrentUtcDate() },
        ),
    ),
    defineRoute(
      {
        ...CONSENT_RESOURCE,
        method: 'delete',
        summary: 'Withdraw from research, as the owner or the patient',
        access: 'member',
      },
      ({ caller, headers }) =>
        withdrawConsent(pool, { ...caller, idempotencyKey: headers['idempotency-key'] }),
    ),
  ];
}
