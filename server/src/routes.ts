import type { Dependencies } from './dependencies.ts';
import type { Route } from './http/defineRoute.ts';
import { createAccountRoutes } from './modules/account/account.routes.ts';
import { createAuthRoutes } from './modules/auth/auth.routes.ts';
import { createDataExportRoutes } from './modules/dataExport/dataExport.routes.ts';
import { createFoodRoutes } from './modules/foods/foods.routes.ts';
import { createGoogleHealthRoutes } from './modules/googleHealth/googleHealth.routes.ts';
import { createHealthRoutes } from './modules/health/health.routes.ts';
import { createInviteRoutes } from './modules/invites/invites.routes.ts';
import { createMemberRoutes } from './modules/members/members.routes.ts';
import { createPageRoutes } from './modules/pages/pages.routes.ts';
import { createPasswordResetRoutes } from './modules/passwordReset/passwordReset.routes.ts';
import { createPlaceRoutes } from './modules/places/places.routes.ts';
import { createProfileRoutes } from './modules/profiles/profiles.routes.ts';
import { createRecipeRoutes } from './modules/recipes/recipes.routes.ts';
import { createRecordRoutes } from './modules/records/records.routes.ts';
import { createReportRoutes } from './modules/reports/reports.routes.ts';
import { createResearchRoutes } from './modules/research/research.routes.ts';
import { createSyncRoutes } from './modules/sync/sync.routes.ts';

const ROUTE_FACTORIES: ((dependencies: Dependencies) => Route[])[] = [
  createHealthRoutes,
  createAuthRoutes,
  createProfileRoutes,
  createMemberRoutes,
  createInviteRoutes,
  createSyncRoutes,
  createRecordRoutes,
  createFoodRoutes,
  createPasswordResetRoutes,
  createAccountRoutes,
  createResearchRoutes,
  createDataExportRoutes,
  createPageRoutes,
  createReportRoutes,
  createGoogleHealthRoutes,
  createPlaceRoutes,
  createRecipeRoutes,
];

export function createRoutes(dependencies: Dependencies): Route[] {
  return ROUTE_FACTORIES.flatMap((createModuleRoutes) => createModuleRoutes(dependencies));
}
