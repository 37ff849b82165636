import type { TestApi } from '../startTestApi';

export interface Operation {
  method: string;
  path: string;
  parameters: { name: string; in: 'path' | 'query'; schema: object }[];
  bodySchema?: object;
}

/** Replaces each `$ref` in `schema` with the schema that it names. */
function resolveReferences(schema, document) {
  return JSON.parse(JSON.stringify(schema), (_key, value) =>
    value?.$ref ? resolveReferences(document.components.schemas[value.$ref.split('/').at(-1)], document) : value,
  );
}

/** Lists every operation; one whose body is a union appears once for each member. */
export async function listOperations(api: TestApi): Promise<Operation[]> {
  const document = await api.fetchJson(null, '/openapi.json');
  return Object.entries(document.paths).flatMap(([path, operationsByMethod]) =>
    Object.entries(operationsByMethod).flatMap(([method, { parameters = [], requestBody }]) => {
      const body = requestBody && resolveReferences(requestBody.content['application/json'].schema, document);
      const operation = { method: method.toUpperCase(), path, parameters: resolveReferences(parameters, document) };
      return (body?.anyOf ?? body?.oneOf ?? [body]).map((bodySchema) => ({ ...operation, bodySchema }));
    }),
  );
}

/** Builds a value with every optional field. `samples` has the values, by field name, that the schema does not imply. */
function buildValidValue(name: string, schema, samples: object) {
  const alternatives = schema.anyOf ?? schema.oneOf;
  if (schema.enum && !schema.enum.includes(samples[name])) return schema.enum[0];
  if (name in samples) return samples[name];
  if (alternatives) return buildValidValue(name, alternatives[0], samples);
  if (schema.items) return [buildValidValue(name, schema.items, samples)];
  if (schema.properties) {
    const fields = Object.entries(schema.properties);
    return Object.fromEntries(fields.map(([key, field]) => [key, buildValidValue(key, field, samples)]));
  }
  return { boolean: false, integer: 1, number: 0.5, string: 'text' }[[schema.type].flat()[0]];
}

export function buildValidInput({ parameters, bodySchema }: Operation, samples: object) {
  const values = parameters.map(({ name, schema }) => [name, buildValidValue(name, schema, samples)]);
  return { ...Object.fromEntries(values), ...(bodySchema && { body: buildValidValue('body', bodySchema, samples) }) };
}

/** Unlike `encodeURIComponent`, it accepts a lone surrogate, and sends it as invalid UTF-8. */
export function encodeValue(value: unknown): string {
  const encodeCharacter = (character) => (/\p{Cs}/u.test(character) ? '%ED%A0%80' : encodeURIComponent(character));
  return Array.from(String(value), encodeCharacter).join('');
}

export function buildRequest({ method, path, parameters, bodySchema }: Operation, input) {
  const query = parameters
    .filter((parameter) => parameter.in === 'query')
    .flatMap(({ name }) => [input[name] ?? []].flat().map((value) => `${name}=${encodeValue(value)}`));
  const url = `${path.replace(/\{(\w+)\}/g, (_match, name) => encodeValue(input[name]))}?${query.join('&')}`;
  if (!bodySchema) return { method, url };
  return { method, url, headers: { 'content-type': 'application/json' }, payload: JSON.stringify(input.body) };
}
