import { writeFile } from 'node:fs/promises';
import { loadConfig } from '../config/config.ts';
import { resolveServerPath } from '../config/serverPaths.ts';
import { createDependencies } from '../dependencies.ts';
import { buildOpenApiDocument } from '../http/openApi.ts';
import { createRoutes } from '../routes.ts';

// The pool connects on its first query, so this command needs no database.
const routes = createRoutes(createDependencies(loadConfig({})));
const document = buildOpenApiDocument(routes);
await writeFile(resolveServerPath('openapi.json'), `${JSON.stringify(document, null, 2)}\n`);
