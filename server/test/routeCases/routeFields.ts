import {z} from 'zod';

import {ROUTES} from '../../src/routes';

const ROUTE_BY_NAME = new Map(
  ROUTES.map(route => [`${route.method.toUpperCase()} ${route.path}`, route]),
);

export const ROUTE_NAMES = [...ROUTE_BY_NAME.keys()];

function listSchemaPaths(jsonSchema, path) {
  const {properties = {}, items, anyOf = [], oneOf = []} = jsonSchema;
  return [
    ...Object.entries({...properties, ...(items && {0: items})}).flatMap(
      ([key, child]) => [
        `${path}.${key}`,
        ...listSchemaPaths(child, `${path}.${key}`),
      ],
    ),
    ...[...anyOf, ...oneOf].flatMap(variant => listSchemaPaths(variant, path)),
  ];
}

/** Returns the dotted path of each field that the route's schemas declare, such as `body.lines.0.qty`. */
export function listDeclaredPaths(routeName) {
  const {acceptsFile, bodySchema, querySchema} = ROUTE_BY_NAME.get(routeName);
  return Object.entries({
    [acceptsFile ? 'form' : 'body']: bodySchema,
    query: querySchema,
  })
    .filter(([, schema]) => schema)
    .flatMap(([part, schema]) =>
      listSchemaPaths(
        z.toJSONSchema(schema, {io: 'input', unrepresentable: 'any'}),
        part,
      ),
    );
}
