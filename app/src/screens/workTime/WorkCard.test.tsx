import { startShift } from '@social-care-shift/core';
import { act, screen } from '@testing-library/react-native';
import { pickTime } from '../../testing/pickTime';
import { renderApp, tap } from '../../testing/renderApp';
import { local } from '../../testing/timeEntries';

async function tapAt(time: string, button: string) {
  jest.setSystemTime(local(time));
  await tap(button);
}

test('a shift with two breaks ends in a summary of the worked time, without a warning', async () => {
  await renderApp();
  await tapAt('08:00', 'Start shift');
  await tapAt('10:00', 'Start break');
  expect(screen.getByText('On break')).toBeOnTheScreen();
  await tapAt('10:20', 'End break');
  await tapAt('12:00', 'Start break');
  await tapAt('12:15', 'End break');
  await tapAt('14:30:30', 'End shift');

  expect(screen.getByText('5 h 55 min')).toBeOnTheScreen();
  expect(screen.getByText('Everything is sent')).toBeOnTheScreen();
  expect(screen.queryByText(/Break warning/)).toBeNull();
});

test('too little rest and loose ends are named, and the shift ends all the same', async () => {
  const { setOnline } = await renderApp();
  await setOnline(false);
  await tapAt('08:00', 'Start shift');
  await tap('Start');
  await tap('Back');
  await tapAt('14:30', 'End shift');

  expect(screen.getByText(/Break warning/)).toBeOnTheScreen();
  expect(screen.getByText('1 assignment is not signed yet: Gisela Muster')).toBeOnTheScreen();
  expect(screen.getByText(/^2 records are not sent yet/)).toBeOnTheScreen();
  await tap('Done');
  expect(screen.getByText('Off duty')).toBeOnTheScreen();
});

test('ending an overlong shift asks for its true end, which reaches the office', async () => {
  const { gateway } = await renderApp();
  await tapAt('08:00', 'Start shift');
  await tapAt('23:00', 'End shift');
  expect(screen.getByText(/^This shift lasted 15 h 0 min/)).toBeOnTheScreen();
  await pickTime('True end', '14:00');
  await tap('Save');

  expect(screen.getByText('08:00 – 23:00')).toBeOnTheScreen();
  expect(gateway.received.at(-1)).toMatchObject({
    entity: 'correction',
    payload: { kind: 'shift', date: '2027-01-06', end: new Date(local('14:00')).toISOString() },
  });
});

test.each([
  ['shift', ['Start shift'], '20:01'],
  ['break', ['Start shift', 'Start break'], '10:01'],
])('a %s that the carer was reminded of asks for its true end', async (kind, starts, end) => {
  await renderApp();
  for (const start of starts) await tapAt('08:00', start);
  await tapAt(end, `End ${kind}`);
  expect(screen.getByText(new RegExp(`^This ${kind} lasted`))).toBeOnTheScreen();
});

test('the summary of a shift left open since yesterday does not count today’s tour', async () => {
  const { session } = await renderApp();
  const evening = Date.parse('2027-01-05T18:00');
  await act(() =>
    session.recorder.apply((work, stamp) => startShift(work, { ...stamp, now: evening })),
  );
  await tap('End shift');
  await tap('Close');
  expect(screen.getByText('13 h 15 min')).toBeOnTheScreen();
  expect(screen.queryByText('Assignments')).toBeNull();
});

test('a travel that ran for hours is asked about, also when a visit stopped it', async () => {
  await renderApp();
  await tap('Activity');
  await tapAt('07:30', 'Start');
  await tap('Close');
  await tapAt('12:30', 'Start');
  expect(screen.queryByText(/^This activity lasted/)).toBeNull();
  await tap('Back');
  expect(screen.getByText(/^This activity lasted 5 h 0 min/)).toBeOnTheScreen();
});

test('under another day the card shows that day’s time, not today’s', async () => {
  await renderApp();
  await tap('Start shift');
  await tap(/^Tuesday/, 'radio');
  expect(screen.getByText('No shift on this day')).toBeOnTheScreen();
  expect(screen.queryByText('0 min')).toBeNull();
});

test('an activity that a break paused is resumed from the sheet, after a question', async () => {
  await renderApp();
  await tap('Start shift');
  await tap('Activity');
  await tap('Documentation', 'radio');
  await tap('Start');
  await tap('Close');
  await tap('Start break');
  await tap('Activity');
  await tap('Resume');
  await tap('End break and start');
  expect(screen.getByText('Documentation · since 07:15')).toBeOnTheScreen();
});
