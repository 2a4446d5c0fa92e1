import type { Dependencies } from './dependencies.ts';
import type { Route } from './http/defineRoute.ts';
import { createHealthRoutes } from './modules/health/health.routes.ts';

const ROUTE_FACTORIES: ((dependencies: Dependencies) => Route[])[] = [createHealthRoutes];

export function createRoutes(dependencies: Dependencies): Route[] {
  return ROUTE_FACTORIES.flatMap((createModuleRoutes) => createModuleRoutes(dependencies));
}
