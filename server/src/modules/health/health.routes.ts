import { z } from 'zod';
import type { Dependencies } from '../../dependencies.ts';
import { defineRoute, type Route } from '../../http/defineRoute.ts';
import { HttpError } from '../../http/HttpError.ts';

const healthSchema = z.object({ status: z.literal('ok') });
const HEALTHY = { status: 'ok' } as const;

export function createHealthRoutes({ pool }: Dependencies): Route[] {
  return [
    defineRoute(
      {
        method: 'get',
        path: '/health',
        summary: 'Liveness: the process answers',
        access: 'public',
        response: healthSchema,
      },
      async () => HEALTHY,
    ),
    defineRoute(
      {
        method: 'get',
        path: '/health/ready',
        summary: 'Readiness: the database answers',
        access: 'public',
        response: healthSchema,
      },
      async () => {
        await pool.query('SELECT 1').catch(() => {
          throw new HttpError('unavailable', 'The database is unreachable');
        });
        return HEALTHY;
      },
    ),
  ];
}
