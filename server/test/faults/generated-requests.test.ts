import fc from 'fast-check';
import { beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { buildWav } from '../../dev/sample-files/build-wav.js';
import { SeedClient } from '../../dev/seed/seed-client.js';
import { seedDemoWorkspace } from '../../dev/seed/seed-demo-workspace.js';
import { getDailyPlanId } from '../../src/domain/planning.js';
import { connectClient, createMcpToken } from '../support/mcp-client.js';
import { PNG_CONTENT } from '../support/media.js';
import { OPENAPI_DOCUMENT, SchemaArbitraries } from '../support/schema-arbitraries.js';
import { useTestServer } from '../support/test-server.js';
import { buildMutation } from '../support/test-user.js';

const REQUEST_COUNT = Number(process.env.GENERATED_REQUESTS ?? 20);
const SEED = Number(process.env.GENERATED_SEED ?? 1);
const TEST_OPTIONS = { timeout: REQUEST_COUNT * 3000 };
const OWNER_EMAIL = 'owner@example.test';
const FILE_CONTENTS = [PNG_CONTENT, buildWav(1), Buffer.from('RIFF\0'), Buffer.alloc(0)];

const ROUTES = Object.entries(OPENAPI_DOCUMENT.paths).flatMap(([path, operations]) =>
  Object.entries(operations).map(([method, operation]) => ({ method, path, ...operation })),
);
const MUTATION_SCHEMAS = OPENAPI_DOCUMENT.components.schemas.Mutation.oneOf.map(
  ({ properties }) => [properties.entityType.enum[0], properties.fields],
);

// No job runs in this file, so no generated link is fetched.
const server = useTestServer({ RATE_LIMIT_PER_MINUTE: '1000000' });
let user, changes;
beforeAll(async () => {
  const owner = await SeedClient.signIn(server, { email: OWNER_EMAIL });
  await seedDemoWorkspace(
    owner,
    await SeedClient.signIn(server, { email: 'collaborator@example.test' }),
  );
  const date = owner.getDate(0);
  const planId = getDailyPlanId(owner.session.user.id, date);
  await owner.sendRequest('PATCH', `/daily-plans/${planId}`, { date });
  await server.database.query(`UPDATE users SET tier = 'max'`);
});
beforeEach(async () => {
  user = await server.createUser({
    email: OWNER_EMAIL,
    aiEnabled: true,
    aiConsentCategories: ['tasks', 'calendar', 'notes', 'knowledge', 'audio'],
  });
  changes = (await user.pullChanges()).changes.filter(change => change.record);
});

function createArbitraries(hasInvalidValues) {
  const records = changes.map(change => change.record);
  const holidayQuery = { id: user.id, country: 'US', year: 2027 };
  return new SchemaArbitraries([...records, holidayQuery], { hasInvalidValues });
}

/** Half of the values conform to `schema`, and half may have invalid parts. */
function buildInput(schema, fieldName) {
  return fc.oneof(
    createArbitraries(false).buildValue(schema, fieldName),
    createArbitraries(true).buildValue(schema, fieldName),
  );
}

/** An existing record of `entityType`, or any other id. */
function buildTargetId(entityType) {
  const ids = changes.flatMap(change => (change.entityType === entityType ? change.entityId : []));
  const otherId = buildInput({ type: 'string', format: 'uuid' });
  return ids.length > 0 ? fc.oneof(fc.constantFrom(...ids), otherId) : otherId;
}

function buildRequest({ path, parameters = [], requestBody }) {
  // `/knowledge-items/{id}` names the entity type `knowledgeItem`.
  const [, collectionName] = path.split('/');
  const entityType = collectionName
    .slice(0, -1)
    .replace(/-(.)/g, (_, letter) => letter.toUpperCase());
  const buildParameter = ({ name, schema, required }) => {
    const value = name === 'id' ? buildTargetId(entityType) : buildInput(schema, name);
    // Node refuses a longer URL before it reaches a route.
    const text = value.map(input => encodeURIComponent(String(input).slice(0, 500).toWellFormed()));
    return [name, required ? text : fc.option(text, { freq: 2, nil: undefined })];
  };
  const buildParameters = location =>
    fc.record(
      Object.fromEntries(
        parameters.filter(parameter => parameter.in === location).map(buildParameter),
      ),
    );
  const [content] = Object.values(requestBody?.content ?? {});
  return fc.record({
    pathValues: buildParameters('path'),
    queryValues: buildParameters('query'),
    body: content ? buildInput(content.schema) : fc.constant(undefined),
    fileIndex: fc.nat(FILE_CONTENTS.length - 1),
  });
}

function sendRequest({ method, path, requestBody }, { pathValues, queryValues, body, fileIndex }) {
  const query = Object.entries(queryValues).filter(([, value]) => value !== undefined);
  const request = user.http[method](path.replace(/{(\w+)}/g, (_, name) => pathValues[name])).query(
    query.map(entry => entry.join('=')).join('&'),
  );
  if (requestBody?.content['multipart/form-data']) {
    const { file: fileName, ...fields } = body?.file === undefined ? {} : body;
    Object.entries(fields).forEach(([name, value]) => request.field(name, String(value)));
    return request.attach('file', FILE_CONTENTS[fileIndex], { filename: String(fileName) });
  }
  return requestBody ? request.type('json').send(JSON.stringify(body)) : request;
}

function assertProperty(arbitrary, checkValue, requestCount = REQUEST_COUNT) {
  // Each request changes the workspace, so a failing value cannot be shrunk.
  const options = { seed: SEED, numRuns: requestCount, endOnFailure: true, unbiased: true };
  const resetRateLimits = () => server.database.query('DELETE FROM rate_limits');
  return fc.assert(fc.asyncProperty(arbitrary, checkValue).beforeEach(resetRateLimits), options);
}

function testRoutes(routes) {
  it.for(routes)('answers $method $path without status 500', TEST_OPTIONS, route => {
    const hasInput = route.parameters?.length > 0 || route.requestBody !== undefined;
    const checkRequest = async request => {
      const response = await sendRequest(route, request);

      expect(response.status).not.toBe(500);
    };
    return assertProperty(buildRequest(route), checkRequest, hasInput ? REQUEST_COUNT : 2);
  });
}

describe('a request without a token', () => {
  it.for(ROUTES.filter(route => route.security))('gets 401 from $method $path', async route => {
    const response = await server.http[route.method](route.path.replace('{id}', user.id));

    expect(response.body).toMatchObject({ status: 401, code: 'unauthorized' });
  });

  it('is accepted only by the public routes', () => {
    const publicPaths = ROUTES.filter(route => !route.security).map(route => route.path);

    expect([...new Set(publicPaths)].sort()).toEqual([
      '/auth/code',
      '/auth/google',
      '/auth/verify',
      '/booking/{slug}',
      '/booking/{slug}/slots',
      '/capabilities',
      '/health',
      '/media/{id}',
    ]);
  });
});

// The groups run in order, so that reads and deletions meet the generated records.
describe('generated mutations', () => {
  it.for(MUTATION_SCHEMAS)(
    'of %s cause no internal error',
    TEST_OPTIONS,
    ([entityType, schema]) => {
      const input = fc.tuple(buildTargetId(entityType), buildInput(schema));
      return assertProperty(fc.array(input, { minLength: 4, maxLength: 4 }), async inputs => {
        const mutations = inputs.map(([id, fields]) => buildMutation(entityType, id, fields));

        const results = await user.pushMutations(...mutations);

        expect(results.filter(result => result.code === 'internal_error')).toEqual([]);
      });
    },
  );
});

it(
  'answers generated calls of every MCP tool without an internal error',
  TEST_OPTIONS,
  async () => {
    const client = await connectClient(await createMcpToken(user));

    for (const { name, inputSchema } of (await client.listTools()).tools) {
      const inputs = createArbitraries(false).buildValue(inputSchema);
      await assertProperty(inputs, async input => {
        const { content } = await client.callTool({ name, arguments: input });

        expect(`${name}: ${content[0].text}`).not.toMatch(/: internal_error|output validation/i);
      });
    }
  },
);

const deletionRoutes = ROUTES.filter(route => route.method === 'delete');

describe('generated writes', () => {
  testRoutes(ROUTES.filter(route => !['get', 'delete'].includes(route.method)));
});

describe('generated reads', () => {
  testRoutes(ROUTES.filter(route => route.method === 'get'));
});

describe('generated deletions', () => {
  testRoutes(deletionRoutes.filter(route => route.path !== '/account'));
  testRoutes(deletionRoutes.filter(route => route.path === '/account'));
});
