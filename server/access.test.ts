import {
  COPY,
  doneTask,
  entry,
  entryItem,
  PASSWORD,
  PLAN,
  refusal,
  signedVisit,
  startGateway,
  takeover,
  TODAY,
} from './testing';

const OPEN_ROUTES = [
  'GET /time',
  'GET /health',
  'GET /openapi.json',
  'POST /auth/login',
  'POST /auth/refresh',
];
const PRIVATE = /confidential/i;
const TAKEOVER = takeover('tour', 't1');

/** A well-formed call of every other route, aimed at Anna's things. A new route needs one here. */
const CALLS = {
  'GET /tours': [`/tours?date=${TODAY}`],
  'GET /assignments/:id': ['/assignments/a1'],
  'GET /states/:entity/:id': ['/states/assignment/a1'],
  'GET /catalogue': ['/catalogue'],
  'GET /tasks': ['/tasks'],
  'POST /outbox': ['/outbox', signedVisit('a2'), doneTask('k1'), entryItem(entry('shift'))],
  'POST /outbox/batch': ['/outbox/batch', { items: [signedVisit('a2', COPY), doneTask('k1')] }],
  'GET /takeovers/open': ['/takeovers/open'],
  'POST /takeovers': ['/takeovers', TAKEOVER, takeover('assignment', 'a2')],
  'GET /takeovers/:id': [`/takeovers/${TAKEOVER.id}`],
  'GET /chat': ['/chat'],
  'GET /chat/threads': ['/chat/threads'],
  'GET /chat/threads/:id/messages': ['/chat/threads/team/messages'],
  'GET /auth/me': ['/auth/me'],
  // The last of the app's routes, since it ends the session.
  'POST /auth/logout': ['/auth/logout'],
  'POST /office/import': [
    '/office/import',
    {
      tours: [{ ...PLAN.tours[0], ownerEmployeeId: 'ben' }],
      threads: [{ id: 'team', title: 'Empty', memberIds: [] }],
    },
  ],
  'GET /office/feed': ['/office/feed'],
  'GET /office/assignments/:id': ['/office/assignments/a1'],
  'GET /office/assignments/:id/record': ['/office/assignments/a1/record'],
  'GET /office/clients/:id/statement': ['/office/clients/c1/statement?month=2027-01'],
  'GET /office/statements': ['/office/statements?month=2027-01'],
  'GET /office/export/:name.xlsx': ['/office/export/services.xlsx'],
  'GET /office/export/:name.csv': ['services', 'times', 'days', 'open'].map(
    (name) => `/office/export/${name}.csv`,
  ),
  'POST /office/threads/:id/messages': [
    '/office/threads/team/messages',
    { text: 'Hi', clientId: 'x', senderName: 'Office' },
  ],
  'POST /office/employees/:id/password': [
    '/office/employees/anna/password',
    { password: 'another password' },
  ],
};
const ROUTES = Object.keys(CALLS);
const OFFICE_ROUTES = ROUTES.filter((route) => route.includes('/office/'));
const APP_ROUTES = ROUTES.filter((route) => !OFFICE_ROUTES.includes(route));

let gateway, anna;
beforeEach(async () => {
  const marked = (items, field) =>
    items.map((item) => ({ ...item, [field]: `Confidential ${item.id}` }));
  gateway = await startGateway({
    ...PLAN,
    employees: marked(PLAN.employees, 'personnelNo'),
    clients: marked(marked(PLAN.clients, 'displayName'), 'careNotes'),
    tours: marked(PLAN.tours, 'name'),
    assignments: marked(PLAN.assignments, 'notes'),
    tasks: marked(PLAN.tasks, 'title'),
    threads: marked(PLAN.threads, 'title'),
  });
  anna = await gateway.signIn('anna');
  await anna.send('/outbox', signedVisit('a1', { note: 'Confidential' }));
  await anna.send('/outbox', entryItem(entry('shift', { note: 'Confidential' })));
  await gateway.office.send('/office/threads/team/messages', {
    text: 'Confidential',
    clientId: 'x',
    senderName: 'Office',
  });
});

async function walk(client, routes) {
  const replies = [];
  for (const route of routes) {
    const [url, ...bodies] = CALLS[route];
    const calls = route.startsWith('GET')
      ? CALLS[route].map((each) => () => client.get(each))
      : (bodies.length > 0 ? bodies : [undefined]).map((body) => () => client.post(url, body));
    for (const call of calls) replies.push({ route, ...(await call()) });
  }
  return replies;
}

/** All that Anna sees, and what her office was told apart from refusals. */
async function northsView() {
  const replies = await walk(
    anna,
    APP_ROUTES.filter((route) => route.startsWith('GET')),
  );
  const events = (await gateway.feed()).filter(({ type }) => type !== 'refused');
  return [replies.map(({ text }) => text), events];
}

const leaks = (replies) =>
  replies.filter(({ text }) => PRIVATE.test(text)).map(({ route }) => route);
const failures = (replies) =>
  replies.filter(({ status }) => status >= 400).map(({ route, status }) => `${status} ${route}`);

it('walks every route that the gateway has', () => {
  const registered = gateway.routes
    .filter(({ method }) => method !== 'HEAD')
    .map(({ method, url }) => `${method} ${url}`);
  expect(registered.sort()).toEqual([...OPEN_ROUTES, ...ROUTES].sort());
});

it('refuses no one, a made-up token and the wrong kind of key', async () => {
  const before = await northsView();
  const { refreshToken } = await gateway
    .as()
    .send('/auth/login', { orgCode: 'north', username: 'anna', password: PASSWORD });
  const replies = [
    ...(await walk(gateway.as(), ROUTES)),
    ...(await walk(gateway.as('made-up'), ROUTES)),
    ...(await walk(gateway.as(refreshToken), ROUTES)),
    ...(await walk(gateway.office, APP_ROUTES)),
    ...(await walk(anna, OFFICE_ROUTES)),
  ];
  for (const reply of replies)
    expect(reply).toMatchObject({ route: reply.route, ...refusal(401, 'unauthorized') });
  expect(await northsView()).toEqual(before);
});

it('challenges the office to authenticate, but never the app, which could hang on iOS', async () => {
  const challenges = async (routes) =>
    new Set(
      (await walk(gateway.as('made-up'), routes)).map(({ headers }) => headers['www-authenticate']),
    );
  expect(await challenges(OFFICE_ROUTES)).toEqual(new Set(['Bearer']));
  expect(await challenges(APP_ROUTES)).toEqual(new Set([undefined]));

  const payload = { orgCode: 'north', username: 'anna', password: 'wrong' };
  const { status, headers } = await gateway
    .as()
    .request({ method: 'POST', url: '/auth/login', payload });
  expect([status, headers['www-authenticate']]).toEqual([401, undefined]);
});

it("gives a colleague from another team nothing of Anna's", async () => {
  const before = await northsView();
  const replies = await walk(await gateway.signIn('dora'), APP_ROUTES);
  expect(leaks(replies)).toEqual(['GET /auth/me']);
  expect(replies.find(({ route }) => route === 'GET /auth/me').body.id).toBe('dora');
  expect(failures(replies)).toEqual([
    '404 GET /assignments/:id',
    '404 POST /outbox',
    '404 POST /outbox',
    '403 POST /outbox',
    '404 POST /takeovers',
    '404 POST /takeovers',
    '404 GET /takeovers/:id',
    '401 GET /chat',
    '404 GET /chat/threads/:id/messages',
  ]);
  expect(await northsView()).toEqual(before);
});

it('shows a colleague from her team the takeover list, and nothing else of hers', async () => {
  const before = await northsView();
  const replies = await walk(
    await gateway.signIn('cem'),
    APP_ROUTES.filter((route) => route !== 'POST /takeovers'),
  );
  expect(leaks(replies)).toEqual(['GET /takeovers/open', 'GET /auth/me']);
  expect(await northsView()).toEqual(before);
});

it('keeps another organisation with the same ids to its own data', async () => {
  const before = await northsView();
  const south = await gateway.addOrganisation('south');
  const namesake = await gateway.signIn('anna', 'south');
  await namesake.send('/outbox', signedVisit('a1'));
  const replies = [
    ...(await walk(await gateway.signIn('ben', 'south'), APP_ROUTES)),
    ...(await walk(namesake, APP_ROUTES)),
    ...(await walk(south, OFFICE_ROUTES)),
  ];
  expect(leaks(replies)).toEqual([]);
  const served = new Set(replies.filter(({ status }) => status === 200).map(({ route }) => route));
  expect(ROUTES.filter((route) => !served.has(route))).toEqual(['GET /chat']);
  expect(await northsView()).toEqual(before);
});

it('logs requests without tokens, passwords or client data', async () => {
  const replies = [
    ...(await walk(gateway.office, OFFICE_ROUTES.slice(1, -1))),
    ...(await walk(anna, APP_ROUTES)),
  ];
  expect(leaks(replies).length).toBeGreaterThan(8);
  expect(gateway.logs.map((line) => JSON.parse(line))).toContainEqual(
    expect.objectContaining({ method: 'GET', url: '/tours', status: 200 }),
  );
  expect(gateway.logs.join()).not.toMatch(
    new RegExp(`confidential|${PASSWORD}|${anna.token}|${gateway.office.token}`, 'i'),
  );
});
