import {describe, expect, it} from 'vitest';

import {generateValues} from '../routeCases/generatedValues';
import {
  getToken,
  listFields,
  replaceField,
  resolveInput,
  sendRequest,
} from '../routeCases/requests';
import {ROUTE_CASES} from '../routeCases/routeCases';
import {listDeclaredPaths} from '../routeCases/routeFields';
import {createScenario} from '../routeCases/scenario';
import {setUpTestServer} from '../testServer';

const SEED = Number(process.env.FUZZ_SEED ?? 1);
const VALUE_COUNT = Number(process.env.FUZZ_VALUE_COUNT ?? 3);
const TIMEOUT_MS = VALUE_COUNT * 40_000;
const MALFORMED_BODIES = [
  '',
  '{',
  'null',
  '[]',
  '"text"',
  '{"__proto__":{"role":"admin"}}',
  '['.repeat(20_000) + ']'.repeat(20_000),
  Buffer.from([0xff, 0xfe, 0x00]),
];

const server = setUpTestServer({RATE_LIMIT_PER_MINUTE: '1000000'});

/** Returns a function that sends the valid request with one field replaced, in a new business. */
async function createSender(routeCase) {
  // Wrong setup codes would otherwise prevent the creation of a business.
  await server.context.database.deleteFrom('attemptLimits').execute();
  const scenario = createScenario(server);
  const input = await resolveInput(scenario, routeCase.input);
  const token = await getToken(scenario, routeCase.access);
  return async ({path, value}) =>
    (
      await sendRequest(
        server,
        routeCase,
        replaceField(input, path, value),
        token,
      )
    ).status;
}

/** Returns the fields of the valid request, and the optional top-level fields that it omits. */
function listMutablePaths({route, input}) {
  const presentPaths = listFields(input)
    .map(({path}) => path)
    .filter(path => path.includes('.'));
  const topLevelPaths = listDeclaredPaths(route).filter(
    path => path.split('.').length === 2,
  );
  return [...new Set([...presentPaths, ...topLevelPaths])];
}

/** Outside a JSON body, every value is text. */
const encodeValue = (path, value) =>
  path.startsWith('body.') || typeof value === 'string'
    ? value
    : JSON.stringify(value);

function listMutations(routeCase) {
  const routeSeed = SEED * 1_000_000 + ROUTE_CASES.indexOf(routeCase) * 1000;
  const fieldMutations = listMutablePaths(routeCase).flatMap((path, index) =>
    generateValues(routeSeed + index, VALUE_COUNT).map(value => ({
      path,
      value: encodeValue(path, value),
    })),
  );
  const bodyMutations = MALFORMED_BODIES.map(value => ({
    path: 'rawBody',
    value,
  }));
  return routeCase.route.startsWith('GET')
    ? fieldMutations
    : [...fieldMutations, ...bodyMutations];
}

async function findServerErrors(routeCase) {
  const serverErrors = [];
  let sendMutation = await createSender(routeCase);
  let hasAcceptedRequest = false;
  for (const mutation of listMutations(routeCase)) {
    let status = await sendMutation(mutation);
    // An accepted write can use up its resource, so a later conflict is retried on a new one.
    if (status === 409 && hasAcceptedRequest) {
      sendMutation = await createSender(routeCase);
      hasAcceptedRequest = false;
      status = await sendMutation(mutation);
    }
    hasAcceptedRequest ||= status < 300;
    if (status >= 500) {
      serverErrors.push({...mutation, logLine: server.logLines.at(-1)});
    }
  }
  return serverErrors;
}

const requestCount = ROUTE_CASES.flatMap(listMutations).length;

describe(`${requestCount} requests generated from seed ${SEED}`, () => {
  it.each(ROUTE_CASES.filter(routeCase => listMutations(routeCase).length > 0))(
    'cause no server error on $route',
    async routeCase => {
      expect(await findServerErrors(routeCase)).toEqual([]);
    },
    TIMEOUT_MS,
  );
});
