import { HOUR, MINUTE, recordOf } from '@social-care-shift/core';
import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { todaysFixtures } from '../../testing/fixtures';
import { pickTime } from '../../testing/pickTime';
import { renderApp, tap, type } from '../../testing/renderApp';
import { draw } from '../signature/testing/draw';

async function startVisit() {
  const app = await renderApp();
  await tap('Start');
  return { ...app, record: () => recordOf(app.session.store.getState().journal.work, 'a-1') };
}

test('a visit takes six taps offline, and reaches the gateway as one signed item', async () => {
  const { gateway, setOnline } = await renderApp();
  await setOnline(false);

  await tap('Start');
  await tap('All as planned');
  await tap('End');
  await tap('Sign');
  draw([10, 50], [200, 80]);
  await tap('Confirm');
  expect(screen.getByText('Gisela Muster · Client · 07:15')).toBeOnTheScreen();
  expect(screen.getByRole('checkbox', { name: /Partial wash/ })).toBeDisabled();
  expect(screen.queryByText('Add unplanned service')).toBeNull();
  expect(screen.getByRole('checkbox', { name: /Insulin/ })).not.toHaveTextContent(/max/);
  await tap('Back');
  await setOnline(true);

  expect(await screen.findByText('Transmitted')).toBeOnTheScreen();
  expect(gateway.received).toMatchObject([
    {
      entityId: 'a-1',
      payload: { status: 'signed', services: [{ code: 'LK2' }, { code: '032301' }] },
    },
  ]);
});

test('End is refused without a service, and the start can then be undone', async () => {
  const { record } = await startVisit();
  await tap('End');
  expect(screen.getByText('Record at least one service')).toBeOnTheScreen();

  await tap('Undo start');
  await tap('Undo start');
  expect(record()).toMatchObject({ status: 'planned', timeEntries: [] });
});

test('the stepper stops at the maximum, and unticking removes the service', async () => {
  const { record } = await startVisit();
  await tap(/Insulin injection/, 'checkbox');
  await tap('More: Insulin injection');
  await tap('More: Insulin injection');
  expect(record().services).toMatchObject([{ code: '032301', quantity: 3, planned: true }]);
  expect(screen.getByRole('button', { name: 'More: Insulin injection' })).toBeDisabled();

  await tap(/Insulin injection/, 'checkbox');
  expect(record().services).toEqual([]);
});

test('an unplanned service is found by name, and takes typed minutes', async () => {
  const { record } = await startVisit();
  await tap('Add unplanned service');
  await type('Search by name or code', ' COMPAN');
  await tap(/Companionship/);
  await tap(/type the minutes/);

  for (const [typed, message] of [
    ['half an hour', 'Enter the minutes as a number, such as 20 or 12.5.'],
    ['121', 'Enter more than 0 and at most 120 minutes.'],
  ]) {
    await type('Minutes', typed!);
    await tap('Save');
    expect(screen.getByText(message!)).toBeOnTheScreen();
  }
  await type('Minutes', '12,5');
  await tap('Save');
  expect(record().services).toMatchObject([{ code: 'LK31', quantity: 12.5, planned: false }]);
});

test('a paused visit ends at the moment of the pause', async () => {
  await startVisit();
  await tap('All as planned');
  jest.setSystemTime(Date.now() + 10 * MINUTE);
  await tap('Pause for activity');
  await tap('Close');
  jest.setSystemTime(Date.now() + 20 * MINUTE);
  await tap('End');

  expect(screen.getByRole('button', { name: 'Edit end, 07:25' })).toBeOnTheScreen();
  expect(screen.getByText('10 min')).toBeOnTheScreen();
});

test('while another visit runs, a paused one cannot end now, and the other runs on', async () => {
  await startVisit();
  await tap('Back');
  await tap(/^Otto Normal/);
  await tap('Start');
  await tap('Pause and start');
  await tap('Back');
  jest.setSystemTime(Date.now() + 5 * MINUTE);
  await tap(/^Gisela Muster/);
  await tap('All as planned');
  await tap('End');
  expect(screen.queryByText(/^Now, /)).toBeNull();

  await tap('End at 07:15');
  await tap('Back');
  expect(screen.getByLabelText(/^Otto Normal.*In progress$/)).toBeOnTheScreen();
});

test('a phone number in the notes is dialled with a tap', async () => {
  const fixtures = todaysFixtures();
  fixtures.assignments[0]!.notes = 'Daughter: 0171 / 392 00 12';
  const dial = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await renderApp(fixtures);
  await tap(/^Gisela Muster/);
  await tap('Call 0171 / 392 00 12');
  expect(dial).toHaveBeenCalledWith('tel:01713920012');
});

test('ending an overlong visit asks for its true end, and shows that beside it', async () => {
  await startVisit();
  await tap('All as planned');
  jest.setSystemTime(Date.now() + 3 * HOUR);
  await tap('End');
  await pickTime('True end', '07:45');
  await tap('Save');
  expect(screen.getByText('True end 07:45')).toBeOnTheScreen();
  expect(screen.getByText('3 h 0 min')).toBeOnTheScreen();
});

test('a record that the gateway refuses says so', async () => {
  const { gateway } = await startVisit();
  gateway.behaviour = 'refuse';
  await tap('All as planned');
  expect(await screen.findByText(/^Rejected: /)).toBeOnTheScreen();
});

test('a resumed visit lists a declined service to tick, and remembers the reason at End', async () => {
  await startVisit();
  await tap(/^Partial wash/, 'checkbox');
  await tap('End');
  await tap('Client declined', 'radio');
  await tap('Resume');
  expect(screen.queryByText('Not done')).toBeNull();
  expect(screen.getByRole('checkbox', { name: /^Insulin/ })).not.toBeChecked();

  await tap('End');
  expect(screen.getByRole('radio', { name: 'Client declined' })).toBeChecked();
});
