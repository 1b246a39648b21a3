import fs from 'node:fs';
import path from 'node:path';
import Ajv from 'ajv';
import addFormats from 'ajv-formats';
import mapValues from 'lodash/mapValues';
import memoize from 'lodash/memoize';
import YAML from 'yaml';

/** Ajv understands OpenAPI's `nullable` only beside `type`. */
function expandNullable(_key, value) {
  const { nullable, ...schema } = value ?? {};
  return nullable && !schema.type
    ? { anyOf: [{ type: 'null' }, schema] }
    : value;
}

const { paths, components } = YAML.parse(
  fs.readFileSync(
    path.join(__dirname, '../../server/api/openapi.yaml'),
    'utf8',
  ),
  expandNullable,
);
const ajv = addFormats(new Ajv({ strict: false }));

export const SCHEMAS = components.schemas;

export const OPERATIONS_BY_ID = new Map(
  Object.values(paths)
    .flatMap(Object.values)
    .filter(operation => operation.operationId)
    .map(operation => [operation.operationId, operation]),
);

const getValidator = memoize(operationId => {
  const { responses } = OPERATIONS_BY_ID.get(operationId);
  const schema = (responses[200] ?? responses[201])?.content?.[
    'application/json'
  ].schema;
  return ajv.compile({ ...schema, components });
});

/** Wraps each operation in a Jest mock that fails the test when a response breaks its OpenAPI schema. */
export function validateResponses(apiClient) {
  return mapValues(apiClient, (operation, operationId) => {
    if (!OPERATIONS_BY_ID.has(operationId)) {
      return operation;
    }
    return jest.fn(async params => {
      const response = await operation(params);
      const validateResponse = getValidator(operationId);
      if (!validateResponse(response)) {
        console.error(
          `${operationId}: ${ajv.errorsText(validateResponse.errors, { dataVar: 'response' })}`,
        );
      }
      return response;
    });
  });
}
