import { createHttpGateway } from './gateway.http';

const ITEM = {
  id: 'item-1',
  entity: 'task',
  entityId: 't',
  createdAt: '',
  payload: {},
  attempts: 3,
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
    const [status, data] = answer(config);
    return { status, data, statusText: '', headers: {}, config };
  };
  const api = createHttpGateway('https://gateway.test', adapter).connect(keeper);
  return {
    api,
    keeper,
    requests,
    send: () => api.send(ITEM as never, new AbortController().signal),
  };
}

test('an item is posted without its delivery state, with both tokens and a timeout of 15 s', async () => {
  const { send, requests } = connect(() => [200, { id: 'item-1' }]);
  await send();
  expect(requests).toMatchObject([
    {
      url: '/outbox',
      timeout: 15_000,
      headers: { Authorization: 'Bearer old', 'x-refresh-token': 'r' },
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
])('%d %j counts as %s', async (status, data, kind) => {
  await expect(connect(() => [status, data]).send()).rejects.toMatchObject({ kind });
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
    expect(await Promise.all([1, 2, 3, 4, 5].map(api.getTasks))).toEqual([[], [], [], [], []]);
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
