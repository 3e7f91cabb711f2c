import { MINUTE, SECOND } from '@social-care-shift/core';
import { act, screen } from '@testing-library/react-native';
import { GatewayError } from '../../backend/gatewayError';
import { plannedAssignment } from '../../testing/fixtures';
import { pass, renderApp, tap } from '../../testing/renderApp';

async function openTakeOver() {
  const app = await renderApp();
  const visit = plannedAssignment('a-9', 'Hans Beispiel', '13:00');
  const names = { ownerName: 'Ben Roth', clientName: 'Hans Beispiel', addressText: 'Am Markt 12' };
  app.gateway.fixtures.openTakeovers.assignments = [
    { ...visit, ...names, ownerEmployeeId: 'ben', version: 3 },
  ];
  await tap('Take over');
  return { ...app, visit };
}

async function takeOver() {
  await tap('Take over Hans Beispiel');
  await tap('Take over');
}

test('a takeover names the version that was shown, and the item appears on Today', async () => {
  const { gateway, visit } = await openTakeOver();
  gateway.fixtures.assignments.push(visit);
  await takeOver();
  expect(screen.getByText('Hans Beispiel is now in your plan')).toBeOnTheScreen();
  expect(gateway.takeovers).toMatchObject([{ targetId: 'a-9', fromEmployeeId: 'ben', version: 3 }]);

  await tap('Back');
  expect(screen.getByRole('button', { name: /^Hans Beispiel, 13:00/ })).toBeOnTheScreen();
  expect(screen.queryByText('New')).toBeNull();
});

test('losing the race says so, and reloads the list', async () => {
  const { gateway } = await openTakeOver();
  gateway.behaviour = 'refuse';
  gateway.fixtures.openTakeovers.assignments = [];
  await takeOver();
  expect(screen.getByText('Already taken over or changed')).toBeOnTheScreen();
  expect(screen.getByText('Nothing to take over')).toBeOnTheScreen();
});

test('an unanswered takeover is never fired later, and trying again reuses its id', async () => {
  const { gateway, session, setOnline } = await openTakeOver();
  const request = jest.spyOn(session.api, 'takeOver');
  gateway.behaviour = 'fail';
  await takeOver();
  await setOnline(false);
  expect(screen.getByText(/^No answer yet/)).toBeOnTheScreen();

  gateway.behaviour = 'answer';
  await setOnline(true);
  await pass(5 * SECOND);
  expect(screen.getByText(/^Hans Beispiel is not in your plan yet/)).toBeOnTheScreen();
  await pass(MINUTE);
  expect(request).toHaveBeenCalledTimes(1);

  await takeOver();
  expect(request.mock.calls[1]).toEqual(request.mock.calls[0]);
});

test('a request that arrives late is not reported as failed, and shows as new on Today', async () => {
  const { gateway, session, socket, visit } = await openTakeOver();
  jest.spyOn(session.api, 'takeOver').mockRejectedValue(new GatewayError('unreachable'));
  await takeOver();
  expect(screen.getByText(/your request may still arrive/)).toBeOnTheScreen();

  await tap('Back');
  gateway.fixtures.assignments.push(visit);
  act(() => socket.emit({ type: 'plan' }));
  await pass(SECOND);
  expect(screen.getByRole('button', { name: /^Hans Beispiel, 13:00/ })).toBeOnTheScreen();
  expect(screen.getByText('New')).toBeOnTheScreen();
});

test('when the reply is lost, the app finds out by itself, also on another screen', async () => {
  const { gateway, session, visit } = await openTakeOver();
  jest.spyOn(session.api, 'takeOver').mockImplementation(async (request) => {
    gateway.takeovers.push(request);
    gateway.fixtures.assignments.push(visit);
    gateway.behaviour = 'fail';
    throw new GatewayError('unreachable');
  });
  await takeOver();
  await tap('Back');

  gateway.behaviour = 'answer';
  await pass(5 * SECOND);
  expect(screen.getByText('Hans Beispiel is now in your plan')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Hans Beispiel, 13:00/ })).toBeOnTheScreen();
});

test('offline, the button is disabled with a hint', async () => {
  const { setOnline } = await openTakeOver();
  await setOnline(false);
  expect(screen.getByText('Taking over needs a connection.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Take over Hans Beispiel' })).toBeDisabled();
});

test('the list stays as it is when the plan changes', async () => {
  const { gateway, socket } = await openTakeOver();
  gateway.fixtures.openTakeovers.assignments = [];
  act(() => socket.emit({ type: 'plan' }));
  await pass(MINUTE);
  expect(screen.getByRole('button', { name: 'Take over Hans Beispiel' })).toBeOnTheScreen();
});

test("tomorrow's tour is asked for and reported with its day, which one tap shows", async () => {
  const { gateway } = await openTakeOver();
  const { tours, assignments } = gateway.fixtures.openTakeovers;
  const date = '2027-01-07';
  const visit = Object.assign(assignments[0]!, { date, tourId: 'early', tourName: 'Früh' });
  tours.push({ ...visit, id: 'early', name: 'Früh', assignmentIds: [visit.id], begun: true });
  await tap('Refresh');
  await tap('Take over Früh');
  expect(
    screen.getByText(/^Thu, 7 January: 1 assignment moves from Ben Roth to you/),
  ).toBeOnTheScreen();
  expect(screen.getByText(/Ben Roth has already begun this tour/)).toBeOnTheScreen();

  await tap('Take over');
  expect(screen.getByText('Früh is now in your plan for Thu, 7 January')).toBeOnTheScreen();
  await tap('Show Thu, 7 January');
  expect(screen.getByRole('radio', { name: /7 January/, checked: true })).toBeOnTheScreen();
});
