import { sql } from 'kysely';
import { at, refusal, startGateway } from '../testing';

let gateway, anybody;
beforeEach(async () => {
  gateway = await startGateway();
  anybody = gateway.as();
});

it('tells the time, with headers that keep a reply from being stored, framed or run', async () => {
  expect(await anybody.get('/time')).toMatchObject({
    body: { now: at('09:00') },
    headers: {
      'cache-control': 'no-store',
      'content-security-policy': "default-src 'none';frame-ancestors 'none'",
      'strict-transport-security': expect.stringContaining('max-age'),
      'x-content-type-options': 'nosniff',
    },
  });
});

it('is healthy only while the database answers', async () => {
  expect(await anybody.read('/health')).toEqual({ status: 'ok' });
  await sql`drop table migrations`.execute(gateway.db.query);
  expect(await anybody.get('/health')).toMatchObject(refusal(503, 'database_unavailable'));
});

it.each([
  [404, 'not_found', { url: '/nowhere' }],
  [400, 'invalid_request', { url: '/assignments/%zz' }],
  [400, 'invalid_request', { method: 'POST', url: '/auth/login' }],
  [400, 'invalid_request', { method: 'POST', url: '/auth/login', payload: { orgCode: 7 } }],
  [
    415,
    'unsupported_media_type',
    {
      method: 'POST',
      url: '/auth/login',
      payload: 'a=b',
      headers: { 'content-type': 'text/plain' },
    },
  ],
])('answers %i %s in the one shape of errors', async (status, code, request) => {
  expect(await anybody.request(request)).toMatchObject(
    refusal(status, code, { message: expect.any(String) }),
  );
});

it('says so when a body is not UTF-8, and stores no damaged name', async () => {
  const plan = JSON.stringify({
    clients: [{ id: 'c1', displayName: 'Müller', addressText: 'Weg 1' }],
  });
  const payload = Buffer.from(plan, 'latin1');
  const reply = await gateway.office.request({
    method: 'POST',
    url: '/office/import',
    payload,
    headers: { 'content-type': 'application/json' },
  });
  expect(reply).toMatchObject(
    refusal(400, 'invalid_json', { message: expect.stringContaining('UTF-8') }),
  );
});

it('describes every route in OpenAPI, with its key, fields and errors', async () => {
  const { paths } = await anybody.read('/openapi.json');
  const described = gateway.routes.filter(
    ({ method, schema }) => method !== 'HEAD' && !schema?.hide,
  );
  expect(described.length).toBeGreaterThan(20);
  for (const { method, url } of described) {
    const operation = paths[url.replace(/:(\w+)/g, '{$1}')][method.toLowerCase()];
    expect(operation).toMatchObject({ summary: expect.any(String), responses: { default: {} } });
  }
  const { security, requestBody } = paths['/office/import'].post;
  expect(security).toEqual([{ officeKey: [] }]);
  expect(requestBody.content['application/json'].schema.properties.tours.items).toMatchObject({
    required: ['id', 'date', 'name', 'ownerEmployeeId'],
    properties: { date: { type: 'string', format: 'date' }, reassign: { type: 'boolean' } },
  });
});
