import {storefrontOrderSchema} from '@dueback/domain/api/storefront';
import {z} from 'zod';

import type {Route} from '../../server/src/http/route';
import {ROUTES} from '../../server/src/routes';

export const DOCUMENT_PATH = 'docs/storefront-openapi.json';

type JsonSchema = z.core.JSONSchema.BaseSchema;

const errorSchema = z.object({
  error: z.object({
    code: z.string(),
    message: z.string(),
    details: z.looseObject({field: z.string().optional()}).optional(),
  }),
});

const SHARED_SCHEMAS = Object.entries({
  Order: storefrontOrderSchema,
  Error: errorSchema,
});

function convertSchema(schema: z.ZodType, io: 'input' | 'output'): JsonSchema {
  const {$schema, ...jsonSchema} = z.toJSONSchema(schema, {io});
  return jsonSchema;
}

function describeContent(schema: z.ZodType, io: 'input' | 'output'): object {
  const [name] = SHARED_SCHEMAS.find(entry => entry[1] === schema) ?? [];
  return {
    'application/json': {
      schema: name
        ? {$ref: `#/components/schemas/${name}`}
        : convertSchema(schema, io),
    },
  };
}

function describeParameters(
  schema: z.ZodType | undefined,
  location: 'path' | 'query',
): object[] {
  const {properties = {}, required = []} = schema
    ? convertSchema(schema, 'input')
    : {};
  return Object.entries(properties).map(([name, propertySchema]) => ({
    name,
    in: location,
    required: required.includes(name),
    schema: propertySchema,
  }));
}

function describeOperation(route: Route): object {
  const {summary = '', bodySchema, responseSchema} = route;
  const content = responseSchema && describeContent(responseSchema, 'output');
  const successResponses =
    route.successStatus === 201
      ? {
          200: {description: 'A repeat, which changed nothing', content},
          201: {description: 'Created', content},
        }
      : {200: {description: 'Success', content}};
  return {
    summary,
    operationId: summary.toLowerCase().replaceAll(' ', '_'),
    parameters: [
      ...describeParameters(route.paramsSchema, 'path'),
      ...describeParameters(route.querySchema, 'query'),
    ],
    requestBody: bodySchema && {
      required: true,
      content: describeContent(bodySchema, 'input'),
    },
    responses: {
      ...successResponses,
      default: {
        description: 'Error',
        content: describeContent(errorSchema, 'output'),
      },
    },
  };
}

/** Describes every route that an API key reaches. */
export function buildOpenApiDocument(): object {
  const paths: Record<string, object> = {};
  for (const route of ROUTES.filter(({access}) => access === 'storefront')) {
    const path = route.path.replace(/:(\w+)/g, '{$1}');
    paths[path] = {...paths[path], [route.method]: describeOperation(route)};
  }
  return {
    openapi: '3.1.0',
    info: {
      title: 'Dueback storefront API',
      version: '1.0.0',
      description: "Amounts are integers in the currency's minor unit.",
    },
    security: [{apiKey: []}],
    paths,
    components: {
      securitySchemes: {apiKey: {type: 'http', scheme: 'bearer'}},
      schemas: Object.fromEntries(
        SHARED_SCHEMAS.map(([name, schema]) => [
          name,
          convertSchema(schema, 'output'),
        ]),
      ),
    },
  };
}
