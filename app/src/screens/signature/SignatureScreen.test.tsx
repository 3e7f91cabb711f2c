import { runningEntry } from '@social-care-shift/core';
import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { lockAsync, OrientationLock } from 'expo-screen-orientation';
import { pass, renderApp, tap, type } from '../../testing/renderApp';
import { draw } from './testing/draw';

jest.mock('expo-screen-orientation', () => ({
  ...jest.requireActual('expo-screen-orientation'),
  lockAsync: jest.fn(() => Promise.reject(new Error('This tablet does not turn'))),
}));

// Android's ripple needs these, and React Native's mock of a view has none.
jest.requireMock('react-native/Libraries/Components/View/ViewNativeComponent').Commands = {
  hotspotUpdate: jest.fn(),
  setPressed: jest.fn(),
};

async function openSignature() {
  const app = await renderApp();
  await app.setOnline(false);
  for (const step of ['Start', 'All as planned', 'End', 'Sign']) await tap(step);
  const work = () => app.session.store.getState().journal.work;
  return { ...app, work, signature: () => work().records['a-1']?.signature };
}

const confirm = () => screen.getByRole('button', { name: 'Confirm' });

test('Confirm needs a stroke and a name', async () => {
  await openSignature();
  draw([10, 50]);
  expect(confirm()).toBeDisabled();
  draw([10, 50], [200, 80]);
  expect(confirm()).toBeEnabled();
  await type('Signer name', '  ');
  expect(confirm()).toBeDisabled();
  await type('Signer name', 'Gisela Muster');
  await tap('Clear');
  expect(confirm()).toBeDisabled();
});

test('a representative signs under their own name, which a wrong tap does not lose', async () => {
  const { signature } = await openSignature();
  await tap('Representative', 'radio');
  expect(screen.getByLabelText('Signer name')).toHaveDisplayValue('');
  await type('Signer name', 'Eva Muster ');
  await tap('Client', 'radio');
  expect(screen.getByLabelText('Signer name')).toHaveDisplayValue('Gisela Muster');
  await tap('Representative', 'radio');
  draw([10, 50], [200, 80]);
  await tap('Confirm');

  expect(signature()).toMatchObject({ signerName: 'Eva Muster', signerRole: 'representative' });
  expect(signature()?.strokesSvg).toContain('viewBox="0 0 600 300"><path d="M20 100l380 60"');
});

test('a name that is typed before choosing Representative is kept', async () => {
  await openSignature();
  await type('Signer name', 'Eva Muster');
  await tap('Representative', 'radio');
  expect(screen.getByLabelText('Signer name')).toHaveDisplayValue('Eva Muster');
  await tap('Client', 'radio');
  expect(screen.getByLabelText('Signer name')).toHaveDisplayValue('Gisela Muster');
});

test.each(['client', 'representative'])('another name is a %s only on request', async (role) => {
  const { signature } = await openSignature();
  await type('Signer name', 'Eva Muster');
  draw([10, 50], [200, 80]);
  await tap('Confirm');
  await tap('Close');
  expect(signature()).toBeUndefined();

  await tap('Confirm');
  await tap(`Confirm as ${role}`);
  expect(signature()).toMatchObject({ signerName: 'Eva Muster', signerRole: role });
  expect(signature()?.strokesSvg).toContain('M20 100l380 60');
});

test.each(['muster, Gisela ', 'Giséla Muster'])(
  "the client's name as %j raises no question",
  async (name) => {
    const { signature } = await openSignature();
    await type('Signer name', name);
    draw([10, 50], [200, 80]);
    await tap('Confirm');
    expect(signature()?.signerRole).toBe('client');
  },
);

test('the strokes stay in view on the visit, also once the office has them', async () => {
  const { setOnline } = await openSignature();
  draw([10, 50], [200, 80]);
  await tap('Confirm');
  await setOnline(true);
  expect(await screen.findByText('Transmitted')).toBeOnTheScreen();
  expect(screen.getByLabelText('Signature of Gisela Muster')).toBeOnTheScreen();
});

test('a hand that rests on Confirm does not press it, but a slow finger does', async () => {
  const { signature } = await openSignature();
  draw([10, 50], [200, 80]);
  await userEvent.longPress(confirm(), { duration: 2000 });
  await pass(500);
  expect(signature()).toBeUndefined();

  await userEvent.longPress(confirm(), { duration: 800 });
  await pass(500);
  expect(signature()?.status).toBe('signed');
});

test('the display turns only once a screen has slid in', async () => {
  await openSignature();
  expect(lockAsync).toHaveBeenLastCalledWith(OrientationLock.PORTRAIT_UP);
  fireEvent(screen.getByLabelText('Signature pad'), 'appear');
  expect(lockAsync).toHaveBeenLastCalledWith(OrientationLock.LANDSCAPE);

  await tap('Close');
  expect(lockAsync).toHaveBeenLastCalledWith(OrientationLock.LANDSCAPE);
  fireEvent(screen.getByRole('heading', { name: 'Assignment' }), 'appear');
  expect(lockAsync).toHaveBeenLastCalledWith(OrientationLock.PORTRAIT_UP);
});

test('three taps on Confirm return to the visit, which offers travel', async () => {
  const { work } = await openSignature();
  draw([10, 50], [200, 80]);
  const button = confirm();
  [1, 2, 3].forEach(() => fireEvent.press(button));
  await pass(0);
  await pass(500);

  await tap('Start travel');
  expect(runningEntry(work(), 'activity')?.activityType).toBe('travel');
  expect(screen.getByRole('tab', { name: 'Today' })).toBeOnTheScreen();
});

test('a refusal needs no name, and carries no strokes', async () => {
  const { signature } = await openSignature();
  await type('Signer name', '');
  draw([10, 50], [200, 80]);
  await tap('No signature…');
  await tap('Signature refused', 'radio');
  await tap('Confirm without signature');

  expect(signature()).toMatchObject({ status: 'refused', strokesSvg: undefined });
  expect(screen.getByText('Signature refused')).toBeOnTheScreen();
});

test('strokes are not dropped without a question', async () => {
  const { signature } = await openSignature();
  draw([10, 50], [200, 80]);
  await tap('Close');
  await tap('Keep it');
  expect(confirm()).toBeEnabled();

  await tap('Close');
  await tap('Discard');
  expect(screen.getByRole('button', { name: 'Sign' })).toBeOnTheScreen();
  expect(signature()).toBeUndefined();
});
