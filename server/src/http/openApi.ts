import { z } from 'zod';
import { profileParamsSchema } from './authorize.ts';
import type { Route } from './defineRoute.ts';
import { errorBodySchema } from './HttpError.ts';

type JsonSchema = z.core.JSONSchema.JSONSchema;
type Components = Record<string, JsonSchema>;

/**
 * Moves each schema that has `.meta({ id })` into `components`. Its request form is named
 * `<id>Input`, because a field with a default is optional there and required in a response.
 */
function convertSchema(schema: z.ZodType, io: 'input' | 'output', components: Components) {
  const suffix = io === 'input' ? 'Input' : '';
  const json = JSON.stringify(z.toJSONSchema(z.object({ root: schema }), { io }));
  const { properties, $defs = {} }: JsonSchema = JSON.parse(
    json.replaceAll(/#\/\$defs\/(\w+)/g, `#/components/schemas/$1${suffix}`),
  );
  for (const [id, definition] of Object.entries($defs)) components[id + suffix] = definition;
  return properties?.root as JsonSchema;
}

function describeParameters(route: Route, components: Components): object[] {
  const isProfileRoute = route.access === 'member' || route.access === 'owner';
  const schemasByLocation = [
    ['path', isProfileRoute ? profileParamsSchema : undefined],
    ['path', route.params],
    ['query', route.query],
    ['header', route.headers],
  ] as const;

  return schemasByLocation.flatMap(([location, objectSchema]) => {
    if (!objectSchema) return [];
    const { properties = {}, required = [] } = convertSchema(objectSchema, 'input', components);
    return Object.entries(properties).map(([name, schema]) => ({
      name,
      in: location,
      required: required.includes(name),
      schema,
    }));
  });
}

function describeResponse(response: Route['response'], components: Components): object | undefined {
  if (response === null) return undefined;
  if ('contentType' in response) return { [response.contentType]: { schema: { type: 'string' } } };
  return { 'application/json': { schema: convertSchema(response, 'output', components) } };
}

function describeOperation(route: Route, components: Components): object {
  return {
    summary: route.summary,
    'x-access': route.access,
    security: route.access === 'public' ? [] : [{ accessToken: [] }],
    parameters: describeParameters(route, components),
    requestBody: route.body && {
      required: !route.body.safeParse(undefined).success,
      content: { [route.bodyType]: { schema: convertSchema(route.body, 'input', components) } },
    },
    responses: {
      [route.status]: {
        description: 'Success',
        content: describeResponse(route.response, components),
      },
      default: { description: 'Error', content: describeResponse(errorBodySchema, components) },
    },
  };
}

export function buildOpenApiDocument(routes: Route[]): object {
  const schemas: Components = {};
  const paths: Record<string, object> = {};
  for (const route of routes) {
    const path = route.path.replaceAll(/:(\w+)/g, '{$1}');
    paths[path] = { ...paths[path], [route.method]: describeOperation(route, schemas) };
  }
  return {
    openapi: '3.1.0',
    info: { title: 'Plumtally API', version: '1.0.0' },
    paths,
    components: { schemas, securitySchemes: { accessToken: { type: 'http', scheme: 'bearer' } } },
  };
}
