import { MINUTE } from '@social-care-shift/core';
import { screen } from '@testing-library/react-native';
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
  expect(screen.getByText('Taking over needs a connection.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Take over Hans Beispiel' })).toBeDisabled();

  gateway.behaviour = 'answer';
  await setOnline(true);
  await pass(MINUTE);
  expect(request).toHaveBeenCalledTimes(1);

  await takeOver();
  expect(request.mock.calls[1]).toEqual(request.mock.calls[0]);
});
