import Ajv from 'ajv/dist/2020';
import addFormats from 'ajv-formats';

import specification from '../../server/openapi.json';

const BASE_PATH = '/api/v1';

const ajv = new Ajv({ strict: false, allErrors: true, validateSchema: false, logger: false });
addFormats(ajv);
ajv.addSchema(specification, 'openapi');

function assertMatches(pointerSegments, value, description) {
  const pointer = pointerSegments
    .map((segment) => encodeURIComponent(segment.replaceAll('/', '~1')))
    .join('/');
  const validate = ajv.getSchema(`openapi#/${pointer}`);
  if (!validate) throw new Error(`openapi.json has no schema for ${description}`);
  if (!validate(value)) {
    throw new Error(
      `${description} does not match openapi.json: ${ajv.errorsText(validate.errors)}`,
    );
  }
}

/** Returns `value` after checking it against the component schema called `schemaName`. */
export function validateSchema(schemaName, value) {
  assertMatches(['components', 'schemas', schemaName], value, schemaName);
  return value;
}

/** Returns whether `path` matches `template`, in which `{name}` matches one segment. */
export const matchesPath = (template, path) =>
  new RegExp(`^${template.replace(/\{[^}]+\}/g, '[^/]+')}$`).test(path);

function findOperation(method, path) {
  const key = method.toLowerCase();
  // Sorting puts a literal segment before a parameter: /groups/join before /groups/{id}.
  const template = Object.keys(specification.paths)
    .sort()
    .find(
      (candidate) =>
        matchesPath(candidate, BASE_PATH + path) && specification.paths[candidate][key],
    );
  if (!template) throw new Error(`openapi.json has no operation ${method} ${path}`);
  return { operation: specification.paths[template][key], pointer: ['paths', template, key] };
}

const JSON_SCHEMA_POINTER = ['content', 'application/json', 'schema'];

export function validateRequest({ method, path, body }) {
  const { operation, pointer } = findOperation(method, path);
  const content = operation.requestBody?.content ?? {};
  const isUpload = body instanceof FormData && 'multipart/form-data' in content;
  if (isUpload || !content['application/json']) return;
  const description = `the request body of ${method} ${path}`;
  assertMatches([...pointer, 'requestBody', ...JSON_SCHEMA_POINTER], body, description);
}

/** Checks a successful response `body`, and returns the status that the operation declares. */
export function validateResponse({ method, path }, body) {
  const { operation, pointer } = findOperation(method, path);
  const status = Object.keys(operation.responses).find((code) => code.startsWith('2'));
  if (operation.responses[status].content?.['application/json']) {
    const description = `the response body of ${method} ${path}`;
    assertMatches([...pointer, 'responses', status, ...JSON_SCHEMA_POINTER], body, description);
  }
  return Number(status);
}
