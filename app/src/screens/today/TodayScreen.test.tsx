import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { MINUTE } from '@social-care-shift/core';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform, RefreshControl } from 'react-native';
import { plannedAssignment, todaysFixtures } from '../../testing/fixtures';
import { pass, renderApp, tap } from '../../testing/renderApp';
import { draw } from '../signature/testing/draw';
import * as view from './today.view';

async function pullToRefresh() {
  fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');
  await pass(0);
}

afterEach(() => jest.restoreAllMocks());

test('a pull shows what the office added, and tells of what it withdrew', async () => {
  const { gateway } = await renderApp();
  gateway.fixtures.assignments[1] = plannedAssignment('a-3', 'Waltraud Neumann', '09:00');
  await pullToRefresh();
  expect(screen.getByLabelText(/^Waltraud Neumann, 09:00.*Planned$/)).toBeOnTheScreen();
  expect(screen.getByText('No longer in your plan: Otto Normal (08:00)')).toBeOnTheScreen();
});

test('offline, only a day that is stored is called empty', async () => {
  const { setOnline } = await renderApp();
  await setOnline(false);
  await tap(/^Thursday/, 'radio');
  expect(screen.getByText('No assignments planned for this day.')).toBeOnTheScreen();
  await tap(/^Friday/, 'radio');
  expect(screen.getByText('This day is not stored on this phone.')).toBeOnTheScreen();
  expect(screen.queryByText('No assignments planned for this day.')).toBeNull();
});

test('the platform’s calendar chooses a day', async () => {
  const picked = new Date('2027-02-01T00:00');
  const open = jest.spyOn(DateTimePickerAndroid, 'open').mockImplementation(() => undefined);
  await renderApp();
  await tap(/Choose a day$/);
  if (Platform.OS === 'android') {
    act(() => open.mock.lastCall![0].onValueChange!({} as never, picked));
  } else {
    fireEvent(screen.UNSAFE_getByProps({ display: 'inline' }), 'valueChange', {}, picked);
    await tap('Show day');
  }
  expect(await screen.findByText('Mon, 1 February')).toBeOnTheScreen();
  await tap('Back to today');
  expect(screen.getByText('Wed, 6 January')).toBeOnTheScreen();
});

test('a second assignment asks to pause the first', async () => {
  await renderApp();
  await tap('Start');
  await tap('Back');
  expect(screen.getByText(/without an open shift/)).toBeOnTheScreen();
  await tap(/^Otto Normal/);
  await tap('Start');
  await tap('Pause and start');
  await tap('Back');
  expect(screen.getByLabelText(/^Gisela Muster.*Paused$/)).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Otto Normal.*In progress$/)).toBeOnTheScreen();
});

test('yesterday’s unfinished visit stays on Today', async () => {
  const { device } = await renderApp();
  await tap('Start');
  await tap('Back');
  jest.setSystemTime(new Date('2027-01-07T06:00'));
  act(() => device.bringToForeground());
  await pass(0);
  expect(screen.getByText('Thu, 7 January')).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Gisela Muster.*Wed, 6 January/)).toBeOnTheScreen();
});

describe('an ended, unsigned visit', () => {
  async function leftUntil(morning: string) {
    const { device } = await renderApp();
    jest.setSystemTime(new Date('2027-01-06T23:30'));
    for (const label of ['Start', 'All as planned', 'End', 'Back']) await tap(label);
    jest.setSystemTime(new Date(`2027-01-07T${morning}`));
    act(() => device.bringToForeground());
    await pass(MINUTE);
    await tap(/^Gisela Muster/);
  }

  test('asks before it is resumed on the next day', async () => {
    await leftUntil('06:00');
    await tap('Resume');
    expect(screen.getByText(/began on Wed, 6 January at 23:30/)).toBeOnTheScreen();
    await tap('Resume now');
    expect(screen.getByText('End')).toBeOnTheScreen();
  });

  test('is resumed without a question just after midnight', async () => {
    await leftUntil('00:05');
    await tap('Resume');
    expect(screen.getByText('End')).toBeOnTheScreen();
  });

  test('says that it has left the plan, and the bar stops at its banner', async () => {
    const { gateway } = await renderApp();
    for (const label of ['Start', 'All as planned', 'End', 'Back']) await tap(label);
    gateway.fixtures.assignments.shift();
    await pullToRefresh();
    expect(screen.getByLabelText(/^Gisela Muster.*Not in your plan, Ended$/)).toBeOnTheScreen();
    await tap('Open');
    expect(screen.getByText(/^You can still finish this visit/)).toBeOnTheScreen();
    expect(screen.queryByText('Confirm')).toBeNull();
  });
});

test('tomorrow’s visit that was done today stays on Today once it is signed', async () => {
  const assignments = [plannedAssignment('a-1', 'Gisela Muster', '09:00', '2027-01-07')];
  await renderApp({ ...todaysFixtures(), assignments });
  await tap(/^Thursday/, 'radio');
  for (const label of ['Start', 'Start now', 'All as planned', 'End', 'Sign']) await tap(label);
  draw([10, 50], [200, 80]);
  await tap('Confirm');
  await tap('Back');
  await tap(/^Wednesday/, 'radio');
  expect(screen.getByLabelText(/^Gisela Muster.*Thu, 7 January/)).toBeOnTheScreen();
});

describe('the last visit of a night tour without a shift', () => {
  beforeEach(async () => {
    const visit = plannedAssignment('a-1', 'Gisela Muster', '02:00', '2027-01-07');
    const assignments = [{ ...visit, date: '2027-01-06', notes: 'Son: 0171 3920012' }];
    const { device, setOnline } = await renderApp({ ...todaysFixtures(), assignments });
    await setOnline(false);
    jest.setSystemTime(new Date('2027-01-07T02:00'));
    act(() => device.bringToForeground());
    await pass(MINUTE);
    await tap('Start');
  });

  test('stays with its notes when nobody opened, and can still be started', async () => {
    await tap('Did not take place');
    await tap('Nobody opened', 'radio');
    await tap('Save');
    expect(screen.getByText('Call 0171 3920012')).toBeOnTheScreen();
    await tap('Back');
    await tap(/^Gisela Muster/);
    await tap('Start');
    expect(screen.getByText('All as planned')).toBeOnTheScreen();
  });

  test('stays in view once it is signed, without its notes', async () => {
    await tap('All as planned');
    await tap('End');
    await tap('Sign');
    draw([10, 50], [200, 80]);
    await tap('Confirm');
    expect(screen.getByText(/^Gisela Muster · Client/)).toBeOnTheScreen();
    expect(screen.queryByText(/0171/)).toBeNull();
    await tap('Back');
    expect(screen.getByLabelText(/^Gisela Muster.*Signed$/)).toBeOnTheScreen();
  });
});

test('a failed save is shown, and never beside the claim that all is saved', async () => {
  const { device, setOnline } = await renderApp();
  await setOnline(false);
  device.storage.before = (operation) => operation === 'write' && Promise.reject(new Error('full'));
  await tap('Start shift');
  expect(screen.getByText(/^Not saved on this phone/)).toBeOnTheScreen();
  expect(screen.queryByText(/Your work is saved/)).toBeNull();
});

test('a tap redraws only the row that it changes, and a timer redraws none', async () => {
  await renderApp();
  const drawn = jest.spyOn(view, 'rowView');
  await tap('Start');
  await tap('Back');
  expect(new Set(drawn.mock.calls.map(([{ id }]) => id))).toEqual(new Set(['a-1']));

  drawn.mockClear();
  await pass(5000);
  expect(screen.getByText(/^Running · 00:0[5-7]$/)).toBeOnTheScreen();
  expect(drawn).not.toHaveBeenCalled();
});
