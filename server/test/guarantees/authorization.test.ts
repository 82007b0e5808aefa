import {randomUUID} from 'node:crypto';

import {beforeAll, describe, expect, it} from 'vitest';

import {LOCATION_FACTORIES} from '../routeCases/locationResources';
import {
  getToken,
  listFields,
  replaceField,
  resolveInput,
  sendRequest,
} from '../routeCases/requests';
import {ROUTE_CASES} from '../routeCases/routeCases';
import {listDeclaredPaths, ROUTE_NAMES} from '../routeCases/routeFields';
import {
  createScenario,
  isReference,
  parseReference,
} from '../routeCases/scenario';
import {createStaff} from '../staffFixture';
import {setUpTestServer} from '../testServer';

/** A reader ID and a merchant account ID are the provider's, and name no record here. */
const ID_PATH_PATTERN = /(?<!reader|merchantAccount)Ids?$/;
const PROTECTED_CASES = ROUTE_CASES.filter(({access}) => access !== 'public');
const READ_CASES = PROTECTED_CASES.filter(({route}) => route.startsWith('GET'));

/** Returns one case for each field of a protected route whose reference matches `pattern`. */
const listFieldCases = pattern =>
  PROTECTED_CASES.flatMap(routeCase =>
    listFields(routeCase.input)
      .filter(({value}) => isReference(value) && pattern.test(value))
      .map(({path, value}) => ({...routeCase, path, reference: value})),
  );

const isExemptFrom404 = ({idsWithout404, path}) => idsWithout404.includes(path);
const isStaffCase = ({access}) => access === 'staff';
const isOrderLine = ({path}) => path.endsWith('orderLineId');
const ID_CASES = listFieldCases(/\.(id|externalRef)$/);
const CODE_CASES = listFieldCases(/\.(code|sku)$/);
const LOCATION_ID_CASES = ID_CASES.filter(isStaffCase).filter(
  ({reference}) => parseReference(reference).resourceName in LOCATION_FACTORIES,
);

const server = setUpTestServer();
const scenario = createScenario(server);
const otherLocation = createScenario(server, {
  label: 'SecondBranch',
  parent: scenario,
});
const otherBusiness = createScenario(server, {label: 'OtherBusiness'});
/** Sends no value of `otherBusiness`, which a response could otherwise quote. */
const thirdBusiness = createScenario(server);
const tokens = {};

beforeAll(async () => {
  await scenario.createAllResources();
  await otherLocation.createAllResources();
  await otherBusiness.createAllResources();
  const store = await scenario.store;
  const formerAdmin = await createStaff(server, store, {role: 'admin'});
  await store.api.patch(`/users/${formerAdmin.user.id}`, {active: false});
  const revokedKey = await store.api.post('/api-keys', {name: 'Old shop'});
  await store.api.delete(`/api-keys/${revokedKey.id}`);
  const restrictedStaff = await createStaff(server, store, {
    locationIds: [(await scenario.location).id],
    canDiscount: false,
    canRefund: false,
  });
  tokens.deactivatedUser = formerAdmin.login.accessToken;
  tokens.revokedKey = revokedKey.key;
  tokens.restrictedStaff = restrictedStaff.login.accessToken;
});

async function getStatus(routeCase, token) {
  const input = await resolveInput(scenario, routeCase.input);
  return (await sendRequest(server, routeCase, input, await token)).status;
}

async function sendAsPermittedCaller(routeCase, callerScenario = scenario) {
  const input = await resolveInput(callerScenario, routeCase.input);
  return sendRequest(
    server,
    routeCase,
    input,
    await getToken(callerScenario, routeCase.access),
  );
}

/** Sends the valid request with `value` in one field. An echo of `value` is removed from the response. */
async function sendWithValue(fieldCase, value) {
  const input = replaceField(fieldCase.input, fieldCase.path, value);
  const {status, text} = await sendAsPermittedCaller({...fieldCase, input});
  return {status, text: text.replaceAll(value, '')};
}

const sendWithScenarioValue = async (sourceScenario, fieldCase) =>
  sendWithValue(
    fieldCase,
    await sourceScenario.resolveReference(fieldCase.reference),
  );

const sendWithUnknownValue = fieldCase =>
  sendWithValue(fieldCase, randomUUID().toUpperCase());

describe('the route cases', () => {
  it('cover every registered route', () => {
    expect(ROUTE_CASES.map(({route}) => route).toSorted()).toEqual(
      ROUTE_NAMES.toSorted(),
    );
  });

  it('cover every id that a body or query declares', () => {
    const declaredIds = PROTECTED_CASES.flatMap(({route}) =>
      listDeclaredPaths(route)
        .filter(path => ID_PATH_PATTERN.test(path))
        .map(path => `${route} ${path}`),
    );
    const coveredIds = ID_CASES.map(
      ({route, path}) => `${route} ${path.replace(/\.0$/, '')}`,
    );

    expect(declaredIds.filter(id => !coveredIds.includes(id))).toEqual([]);
  });
});

describe('the permitted caller', () => {
  it.each(ROUTE_CASES.filter(({expectedStatus}) => !expectedStatus))(
    'succeeds on $route',
    async routeCase => {
      const {status, text} = await sendAsPermittedCaller(
        routeCase,
        createScenario(server),
      );

      expect(status, text).toBeOneOf([200, 201, 204]);
    },
  );

  it.each(ROUTE_CASES.filter(({expectedStatus}) => expectedStatus))(
    'gets $expectedStatus on $route',
    async routeCase => {
      const {status} = await sendAsPermittedCaller(routeCase);

      expect(status).toBe(routeCase.expectedStatus);
    },
  );
});

describe.each(PROTECTED_CASES)('$route answers 401 to', routeCase => {
  it('no token', async () => {
    expect(await getStatus(routeCase, undefined)).toBe(401);
  });

  it('a deactivated user', async () => {
    expect(await getStatus(routeCase, tokens.deactivatedUser)).toBe(401);
  });

  it('a revoked storefront key', async () => {
    expect(await getStatus(routeCase, tokens.revokedKey)).toBe(401);
  });
});

describe.each([
  {caller: 'storefront', access: 'staff', expectedStatus: 401},
  {caller: 'storefront', access: 'admin', expectedStatus: 401},
  {caller: 'admin', access: 'storefront', expectedStatus: 401},
  {caller: 'staff', access: 'admin', expectedStatus: 403},
])(
  'a $caller token on a route for $access',
  ({caller, access, expectedStatus}) => {
    it.each(ROUTE_CASES.filter(routeCase => routeCase.access === access))(
      `gets ${expectedStatus} on $route`,
      async routeCase => {
        expect(await getStatus(routeCase, getToken(scenario, caller))).toBe(
          expectedStatus,
        );
      },
    );
  },
);

it.each(ROUTE_CASES.filter(({permission}) => permission))(
  'refuses $route to staff without $permission',
  async routeCase => {
    expect(await getStatus(routeCase, tokens.restrictedStaff)).toBe(403);
  },
);

describe("another business's", () => {
  it.each(ID_CASES.filter(idCase => !isExemptFrom404(idCase)))(
    'id is not found in $path of $route',
    async idCase => {
      expect(await sendWithScenarioValue(otherBusiness, idCase)).toMatchObject({
        status: 404,
      });
    },
  );

  it.each([...ID_CASES.filter(isExemptFrom404), ...CODE_CASES])(
    'value counts as unknown in $path of $route',
    async fieldCase => {
      expect(await sendWithScenarioValue(otherBusiness, fieldCase)).toEqual(
        await sendWithUnknownValue(fieldCase),
      );
    },
  );

  it("location is refused in an import's column mapping", async () => {
    const [fieldCase] = listFieldCases(/columnMapping/);

    expect(await sendWithScenarioValue(otherBusiness, fieldCase)).toMatchObject(
      {
        status: 422,
      },
    );
  });

  it.each(READ_CASES)('data is absent from $route', async routeCase => {
    const {text} = await sendAsPermittedCaller(routeCase, thirdBusiness);

    expect(text).not.toMatch(/OtherBusiness/i);
  });
});

describe("for staff, another location's", () => {
  it.each(
    LOCATION_ID_CASES.filter(
      idCase => !isExemptFrom404(idCase) && !isOrderLine(idCase),
    ),
  )('id is forbidden in $path of $route', async idCase => {
    expect(await sendWithScenarioValue(otherLocation, idCase)).toMatchObject({
      status: 403,
    });
  });

  it.each(
    LOCATION_ID_CASES.filter(
      idCase => isExemptFrom404(idCase) || isOrderLine(idCase),
    ),
  )('id counts as unknown in $path of $route', async idCase => {
    expect(await sendWithScenarioValue(otherLocation, idCase)).toEqual(
      await sendWithUnknownValue(idCase),
    );
  });

  it.each(READ_CASES.filter(isStaffCase))(
    'data is absent from $route',
    async routeCase => {
      const {text} = await sendAsPermittedCaller(routeCase);

      expect(text).not.toMatch(/SecondBranch/i);
    },
  );
});
