import { HOUR, MINUTE } from '@social-care-shift/core';
import { employee, PASSWORD, PLAN, refusal, secondProcess, startGateway } from '../testing';
import { createOrganisation, rotateOfficeKey } from './organisations';

let gateway;
beforeEach(async () => {
  gateway = await startGateway();
});

const login = (fields = {}, instance = gateway) =>
  instance
    .as()
    .post('/auth/login', { orgCode: 'north', username: 'anna', password: PASSWORD, ...fields });
const refresh = ({ refreshToken }) => gateway.as().post('/auth/refresh', { refreshToken });
const works = async ({ accessToken }) =>
  (await gateway.as(accessToken).get('/catalogue')).status === 200;
const importAnna = (fields) =>
  gateway.office.send('/office/import', { employees: [employee('anna', fields)] });

it('tells a carer her name as the office has changed it', async () => {
  const anna = await gateway.signIn('anna');
  await importAnna({ displayName: 'Anna Roth' });
  expect(await anna.read('/auth/me')).toEqual({
    id: 'anna',
    orgId: 'north',
    displayName: 'Anna Roth',
    personnelNo: 'P-anna',
  });
});

describe('sign-in', () => {
  it.each([{}, { orgCode: ' North ', username: 'ANNA ' }, { username: 'Anna@Example.org' }])(
    'accepts %j',
    async (fields) => {
      const { body } = await login(fields);
      expect(body.employee).toEqual({
        id: 'anna',
        orgId: 'north',
        displayName: 'ANNA',
        personnelNo: 'P-anna',
      });
      expect(await works(body)).toBe(true);
    },
  );

  it('gives one answer for every wrong part', async () => {
    await gateway.office.send('/office/import', {
      employees: [employee('ben', { active: false }), employee('new', { password: null })],
    });
    for (const fields of [
      { orgCode: 'south' },
      { username: 'nobody' },
      { username: 'a\0' },
      { password: 'wrong' },
      { username: 'ben' },
      { username: 'new', password: '' },
    ]) {
      const { status, body } = await login(fields);
      expect([status, body]).toEqual([
        401,
        { error: { code: 'invalid_credentials', message: 'Sign-in failed' } },
      ]);
    }
  });

  it('accepts an umlaut in either of its encodings', async () => {
    await importAnna({ password: 'gr\u00fcne Wiese' });
    expect((await login({ password: 'gru\u0308ne Wiese' })).status).toBe(200);
  });

  it('stores no password, token or key', async () => {
    const { body } = await login();
    const rows = [];
    for (const table of ['employees', 'tokenPairs', 'organisations']) {
      rows.push(await gateway.db.query.selectFrom(table).selectAll().execute());
    }
    for (const secret of [PASSWORD, body.accessToken, body.refreshToken, gateway.office.token]) {
      expect(JSON.stringify(rows)).not.toContain(secret);
    }
    expect(rows[0][0].passwordHash).toMatch(/^\$argon2id\$/);
  });
});

describe('guessing passwords', () => {
  const guess = async (count, fields = {}, instance = gateway) => {
    const guesses = Array.from({ length: count }, () =>
      login({ password: 'guess', ...fields }, instance),
    );
    return (await Promise.all(guesses)).map(({ status }) => status);
  };

  it('shuts that account for 15 minutes in every process, but not its station', async () => {
    const other = await secondProcess(gateway);
    await guess(5);
    await guess(5, { username: 'anna@example.org' }, other);
    expect(await login()).toMatchObject({
      ...refusal(429, 'too_many_attempts'),
      headers: { 'retry-after': '900' },
    });
    expect((await login({}, other)).status).toBe(429);
    expect((await login({ username: 'ben' })).status).toBe(200);
    gateway.clock.now += 15 * MINUTE;
    expect(await guess(1)).toEqual([401]);
    expect((await login()).status).toBe(200);
  });

  it.each(['anna', 'nobody'])('judges only ten of 30 guesses at once for %s', async (username) => {
    const statuses = await guess(30, { username });
    expect(statuses.sort()).toEqual([...Array(10).fill(401), ...Array(20).fill(429)]);
  });

  const loginFrom = (address, fields) =>
    gateway.as().request({
      method: 'POST',
      url: '/auth/login',
      headers: { 'x-forwarded-for': address },
      payload: { orgCode: 'north', username: 'anna', password: PASSWORD, ...fields },
    });
  const spray = async (count, addressOf = (_index) => '192.0.2.1') => {
    const guesses = Array.from({ length: count }, (_, index) =>
      loginFrom(addressOf(index), { username: `carer${index}` }),
    );
    return (await Promise.all(guesses)).map(({ status }) => status).sort();
  };

  it.each([
    ['one address', () => '192.0.2.1', '192.0.2.2'],
    [
      'one address in two spellings',
      (index) => `${index % 2 ? '::ffff:' : ''}192.0.2.1`,
      '::ffff:192.0.2.2',
    ],
    ['one IPv6 network', (index) => `2001:db8::${index}`, '2001:db8:0:1::1'],
  ])('judges only 50 guesses at 60 accounts from %s', async (_name, addressOf, elsewhere) => {
    expect(await spray(60, addressOf)).toEqual([...Array(50).fill(401), ...Array(10).fill(429)]);
    expect(await loginFrom(addressOf(0))).toMatchObject(refusal(429, 'too_many_attempts'));
    expect((await loginFrom(elsewhere)).status).toBe(200);
    gateway.clock.now += 15 * MINUTE;
    expect((await loginFrom(addressOf(0))).status).toBe(200);
  });

  it("does not let one known password clear an address's failures", async () => {
    await spray(49);
    expect((await loginFrom('192.0.2.1')).status).toBe(200);
    expect(await spray(2)).toEqual([401, 429]);
  });

  it('never shuts out a station that mistypes twice a minute all morning', async () => {
    for (let minutes = 0; minutes < 120; minutes += 10) {
      const slips = Array.from({ length: 20 }, (_, index) => ({ username: `${minutes}.${index}` }));
      await Promise.all(slips.map((slip) => loginFrom('192.0.2.1', slip)));
      expect((await loginFrom('192.0.2.1')).status).toBe(200);
      gateway.clock.now += 10 * MINUTE;
    }
  });

  it('starts counting anew after a sign-in', async () => {
    await guess(9);
    await login();
    await guess(9);
    expect((await login()).status).toBe(200);
  });

  it('leaves sessions alone, and ends with a new password', async () => {
    const { body } = await login();
    await guess(10);
    expect(await works(body)).toBe(true);
    await importAnna({ password: 'a new password' });
    expect((await login({ password: 'a new password' })).status).toBe(200);
  });
});

describe('a session', () => {
  let first;
  beforeEach(async () => {
    first = (await login()).body;
  });

  it('needs a refresh after 15 minutes', async () => {
    gateway.clock.now += 15 * MINUTE;
    expect(await works(first)).toBe(false);
    expect(await works((await refresh(first)).body)).toBe(true);
  });

  it('takes an expired access token with its own live refresh token, and with no other', async () => {
    const other = (await login()).body;
    const statusWith = async ({ refreshToken }) => {
      const headers = { 'x-refresh-token': refreshToken };
      return (await gateway.as(first.accessToken).request({ url: '/tasks', headers })).status;
    };
    gateway.clock.now += 15 * MINUTE;
    expect([await statusWith(first), await statusWith(other)]).toEqual([200, 401]);
    gateway.clock.now += 14 * 24 * 60 * MINUTE;
    expect(await statusWith(first)).toBe(401);
  });

  it.each([0, 1])('survives a lost refresh reply, whichever of two arrives (%i)', async (index) => {
    const pairs = [(await refresh(first)).body, (await refresh(first)).body];
    expect(await works(first)).toBe(true);
    expect(await Promise.all([works(pairs[index]), works(pairs[index])])).toEqual([true, true]);
    expect(await refresh(first)).toMatchObject(refusal(401, 'unauthorized'));
    expect(await works(pairs[1 - index])).toBe(false);
  });

  it('retires the old pair also when the new refresh token is used first', async () => {
    await refresh((await refresh(first)).body);
    expect((await refresh(first)).status).toBe(401);
  });

  it('lasts while it is used, and ends after 14 days unused', async () => {
    gateway.clock.now += 13 * 24 * HOUR;
    const second = (await refresh(first)).body;
    gateway.clock.now += 13 * 24 * HOUR;
    const third = await refresh(second);
    gateway.clock.now += 14 * 24 * HOUR;
    expect([third.status, (await refresh(third.body)).status]).toEqual([200, 401]);
  });

  it('ends at sign-out, on that phone only', async () => {
    const otherPhone = (await login()).body;
    const pending = (await refresh(first)).body;
    await gateway.as(first.accessToken).send('/auth/logout');
    expect([await works(first), await works(pending), await works(otherPhone)]).toEqual([
      false,
      false,
      true,
    ]);
    expect((await refresh(first)).status).toBe(401);
  });

  it('outlives a resent plan with the same passwords, or with none', async () => {
    await gateway.office.send('/office/import', PLAN);
    await importAnna({ password: undefined, displayName: 'Anna B.' });
    expect([await works(first), (await login()).status]).toEqual([true, 200]);
  });

  it.each([{ password: 'a new password' }, { active: false }])('ends with %j', async (change) => {
    await importAnna(change);
    expect([await works(first), (await refresh(first)).status, (await login()).status]).toEqual([
      false,
      401,
      401,
    ]);
  });

  it('stays shut for a leaver until the office says otherwise', async () => {
    await importAnna({ active: false });
    await gateway.office.send('/office/import', PLAN);
    expect((await login()).status).toBe(401);
    await importAnna({ active: true });
    expect([(await login()).status, await works(first)]).toEqual([200, false]);
  });

  it('ends with a password from the office, which a resent plan does not undo', async () => {
    await gateway.office.send('/office/employees/anna/password', { password: 'a new password' });
    await gateway.office.send('/office/import', PLAN);
    expect([await works(first), (await login()).status]).toEqual([false, 401]);
    expect((await login({ password: 'a new password' })).status).toBe(200);
  });
});

describe('an organisation', () => {
  it.each([
    [{ code: ' NORTH ' }, 'already exists'],
    [{ code: 'two words' }, 'An organisation code is'],
    [{ name: ' ' }, 'needs a name'],
    [{ timeZone: 'Berlin' }, 'not a time zone'],
  ])('is not created from %j', async (fields, cause) => {
    await expect(
      createOrganisation(gateway.db, { code: 'west', name: 'West', ...fields }),
    ).rejects.toThrow(cause);
  });

  it('has only its newest office key', async () => {
    const { officeKey } = await rotateOfficeKey(gateway.db, 'North');
    expect((await gateway.office.get('/office/feed')).status).toBe(401);
    expect((await gateway.as(officeKey).get('/office/feed')).status).toBe(200);
    await expect(rotateOfficeKey(gateway.db, 'west')).rejects.toThrow('no organisation');
  });
});
