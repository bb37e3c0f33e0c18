import {readFileSync} from 'node:fs';

const specification = JSON.parse(
  readFileSync(new URL('../../openapi.json', import.meta.url), 'utf8'),
);

/** Follows a `$ref` to the schema that it names. */
export function resolveSchema(schema) {
  return schema?.$ref
    ? specification.components.schemas[schema.$ref.split('/').at(-1)]
    : schema;
}

/** Describes the path or query parameters as the schema of one object. */
function createParametersSchema(parameters = [], location: string) {
  const matches = parameters.filter(parameter => parameter.in === location);
  return {
    type: 'object',
    properties: Object.fromEntries(
      matches.map(({name, schema}) => [name, schema]),
    ),
    required: matches.filter(({required}) => required).map(({name}) => name),
  };
}

/** Every operation of `openapi.json`. */
export const operations = Object.entries(specification.paths).flatMap(
  ([path, pathItem]) =>
    Object.entries(pathItem).map(([method, operation]) => ({
      title: `${method.toUpperCase()} ${path}`,
      id: operation.operationId,
      method,
      path,
      isProtected: operation.security.length > 0,
      staffRole: operation['x-staff-role'],
      schemas: {
        params: createParametersSchema(operation.parameters, 'path'),
        query: createParametersSchema(operation.parameters, 'query'),
        body: resolveSchema(
          operation.requestBody?.content['application/json'].schema,
        ),
      },
    })),
);

export function createRequest(
  client,
  {method, path},
  {params = {}, query = {}, body = undefined},
) {
  const url = path.replace(/\{(\w+)\}/g, (_, name) =>
    encodeURIComponent(params[name]),
  );
  const request = client[method](url).query(query);
  return body === undefined
    ? request
    : request
        .type('json')
        .send(Buffer.isBuffer(body) ? body.toString() : JSON.stringify(body));
}
