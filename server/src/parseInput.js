import {ApiError} from './ApiError.js';

// JSON.stringify and PostgreSQL's JSON parser are recursive, and a schema may pass a value on unread.
const MAX_NESTING_DEPTH = 32;
const MAX_REPORTED_FIELD_COUNT = 20;

function exceedsDepth(value, maxDepth) {
  if (typeof value !== 'object' || value === null) return false;
  return maxDepth === 0 || Object.values(value).some(item => exceedsDepth(item, maxDepth - 1));
}

/**
 * Validates a part of an HTTP request or a socket event. Throws a 400 ApiError whose message names the
 * first invalid field under `inputName`.
 */
export function parseInput(schema, input, inputName) {
  const {data, error} = schema.safeParse(input);
  if (!error && !exceedsDepth(data, MAX_NESTING_DEPTH)) return data;
  const issues = error?.issues.slice(0, MAX_REPORTED_FIELD_COUNT) ?? [
    {path: [], message: `Too deep: expected at most ${MAX_NESTING_DEPTH} levels of nesting`},
  ];
  throw new ApiError(
    400,
    'invalidRequest',
    `${[inputName, ...issues[0].path].join('.')}: ${issues[0].message}`,
    {fields: issues.map(({path, message}) => ({path: path.join('.'), message}))},
  );
}
