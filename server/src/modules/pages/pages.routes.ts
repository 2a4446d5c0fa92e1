import { z } from 'zod';
import { isDeletionConfirmed } from '../../../../domain/accounts/deletionConfirmation.ts';
import type { Dependencies } from '../../dependencies.ts';
import { defineRoute, parseInput, type Route } from '../../http/defineRoute.ts';
import { createValidationError, HttpError } from '../../http/HttpError.ts';
import { deleteAccount } from '../account/account.service.ts';
import { credentialsSchema } from '../auth/auth.schemas.ts';
import { verifyCredentials } from '../auth/auth.service.ts';
import { createAuthRateLimiter } from '../auth/authRateLimiter.ts';
import { renderAccountDeletedPage, renderAccountDeletionForm } from './accountDeletionPage.ts';
import { renderPrivacyPage } from './privacyPage.ts';

const PUBLIC_PAGE = { access: 'public', response: { contentType: 'text/html' } } as const;

// The handler validates the values, so that a mistake gets the form again instead of JSON.
const deletionFormSchema = z.object({
  email: z.string(),
  password: z.string(),
  confirmation: z.string(),
  deleteSharedProfiles: z.literal('on').optional(),
});

export function createPageRoutes(dependencies: Dependencies): Route[] {
  const { config, pool } = dependencies;
  const consumeAttempt = createAuthRateLimiter(dependencies);

  async function submitDeletionForm(
    form: z.output<typeof deletionFormSchema>,
    clientAddress: string,
  ): Promise<void> {
    const credentials = parseInput(credentialsSchema, form);
    if (!isDeletionConfirmed(form.confirmation)) {
      throw createValidationError({ confirmation: 'is incorrect' });
    }
    await consumeAttempt(clientAddress);
    await consumeAttempt(credentials.email);
    const { userId } = await verifyCredentials(pool, credentials);
    const shouldDeleteSharedProfiles = form.deleteSharedProfiles === 'on';
    await deleteAccount(pool, userId, { shouldDeleteSharedProfiles });
  }

  return [
    defineRoute(
      {
        method: 'get',
        path: '/operator',
        summary: 'Name who runs this server, for the research consent text',
        access: 'public',
        response: z.object({ name: z.string(), contactEmail: z.string() }),
      },
      async () => ({ name: config.OPERATOR_NAME, contactEmail: config.CONTACT_EMAIL }),
    ),
    defineRoute(
      { ...PUBLIC_PAGE, method: 'get', path: '/privacy', summary: 'Show the privacy notice' },
      async () => ({ content: renderPrivacyPage(config) }),
    ),
    defineRoute(
      { ...PUBLIC_PAGE, method: 'get', path: '/delete-account', summary: 'Show the deletion form' },
      async () => ({ content: renderAccountDeletionForm(config) }),
    ),
    defineRoute(
      {
        ...PUBLIC_PAGE,
        method: 'post',
        path: '/delete-account',
        summary: 'Delete an account from the web form',
        body: deletionFormSchema,
        bodyType: 'application/x-www-form-urlencoded',
      },
      async ({ body, clientAddress }) => {
        try {
          await submitDeletionForm(body, clientAddress);
          return { content: renderAccountDeletedPage() };
        } catch (error) {
          if (!(error instanceof HttpError)) throw error;
          const refusal = { code: error.code, email: body.email };
          return { content: renderAccountDeletionForm(config, refusal), status: error.status };
        }
      },
    ),
  ];
}
