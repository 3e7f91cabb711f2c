import { createHttpGateway } from './gateway.http';
import { asGatewayError } from './gatewayError';

const ITEM = {
  id: 'item-1',
  entity: 'task',
  entityId: 't',
  createdAt: '',
  payload: {},
};
const refusal = (code: string, more = {}) => ({ error: { code, message: code, ...more } });

function connect(answer) {
  const requests = [];
  const keeper = {
    tokens: { accessToken: 'old', refreshToken: 'r' },
    onRenewed: jest.fn(),
    onExpired: jest.fn(),
  };
  const adapter = async (config) => {
    requests.push(config);
    const [status, data, headers = {}] = answer(config);
    return { status, data, statusText: '', headers, config };
  };
  const api = createHttpGateway('https://gateway.test', adapter).connect(keeper);
  return {
    api,
    keeper,
    requests,
    send: () => api.send([ITEM] as never, 'cursor-1'),
  };
}

test('a lone item is posted as it is, with both tokens, the cursor and a timeout of 15 s', async () => {
  const { send, requests } = connect(() => [200, { id: 'item-1' }]);
  await send();
  expect(requests).toMatchObject([
    {
      url: '/outbox',
      timeout: 15_000,
      headers: { Authorization: 'Bearer old', 'x-refresh-token': 'r', 'x-feed-cursor': 'cursor-1' },
    },
  ]);
  expect(Object.keys(JSON.parse(requests[0].data))).toEqual([
    'id',
    'entity',
    'entityId',
    'createdAt',
    'payload',
  ]);
});

test.each([
  [200, '<html>Accept the terms</html>', 'unreachable'],
  [200, { id: 'another-item' }, 'unreachable'],
  [204, '', 'unreachable'],
  [401, '<html>Log in</html>', 'unreachable'],
  [403, { error: 'Forbidden' }, 'unreachable'],
  [408, refusal('timeout'), 'unreachable'],
  [429, refusal('too_many'), 'unreachable'],
  [503, refusal('unavailable'), 'unreachable'],
  [404, refusal('not_found'), 'refused'],
  [422, refusal('hash_mismatch'), 'refused'],
  [413, '<html>Request Entity Too Large</html>', 'refused'],
  [409, refusal('unknown_cursor'), 'restored'],
])('%d %j counts as %s', async (status, data, kind) => {
  const failure = await connect(() => [status, data])
    .send()
    .then(({ failures }) => failures.get('item-1'), asGatewayError);
  expect(failure).toMatchObject({ kind });
});

describe('several items', () => {
  const sendTwo = (results) =>
    connect(() => [200, { results, cursor: 'c' }]).api.send([
      ITEM,
      { ...ITEM, id: 'item-2' },
    ] as never);

  test('get an answer each', async () => {
    const answer = await sendTwo([
      { id: 'item-1', status: 422, ...refusal('hash_mismatch', { kept: true }) },
      { id: 'item-2', status: 200 },
    ]);
    expect(answer).toMatchObject({ acknowledged: ['item-2'], cursor: 'c' });
    expect(answer.failures.get('item-1')).toMatchObject({ kind: 'refused', reply: { kept: true } });
  });

  test.each([[undefined], [[{ id: 'item-1', status: 200 }]], [[null, null]]])(
    'are not settled by the results %j',
    (results) => expect(sendTwo(results)).rejects.toMatchObject({ kind: 'unreachable' }),
  );
});

test('a day that has not changed is asked for by its tag, and taken from memory', async () => {
  const { api, requests } = connect(({ params: { date }, headers }) =>
    headers['If-None-Match'] === `"${date}"` ? [304, ''] : [200, { date }, { etag: `"${date}"` }],
  );
  for (const date of ['monday', 'tuesday', 'monday'])
    expect(await api.getDay(date)).toEqual({ date });
  expect(requests.map(({ headers }) => headers['If-None-Match'])).toEqual([
    undefined,
    undefined,
    '"monday"',
  ]);
});

describe('when the access token has expired', () => {
  const expired = (refreshReply) => (config) => {
    if (config.url === '/auth/refresh') return refreshReply;
    return config.headers.Authorization === 'Bearer new'
      ? [200, []]
      : [401, refusal('unauthorized')];
  };

  test('five requests share one refresh', async () => {
    const tokens = { accessToken: 'new', refreshToken: 'r2' };
    const { api, keeper } = connect(expired([200, tokens]));
    expect(await Promise.all([1, 2, 3, 4, 5].map(() => api.getTasks()))).toEqual([
      [],
      [],
      [],
      [],
      [],
    ]);
    expect(keeper.onRenewed.mock.calls).toEqual([[tokens]]);
    expect(api.chatUrl()).toBe('wss://gateway.test/chat?token=new');
  });

  test.each([
    ['refused', [401, refusal('unauthorized')], 'signed_out', 1],
    ['met by a portal', [403, '<html/>'], 'unreachable', 0],
    ['met by an outage', [503, refusal('unavailable')], 'unreachable', 0],
    ['of no help', [200, { accessToken: 'bad', refreshToken: 'r2' }], 'unreachable', 0],
  ])('and the refresh is %s', async (_, reply, kind, expiries) => {
    const { api, keeper } = connect(expired(reply));
    await expect(api.getTasks()).rejects.toMatchObject({ kind });
    expect(keeper.onExpired).toHaveBeenCalledTimes(expiries);
  });
});
