import { render, screen } from '@testing-library/react-native';
import { App } from '../../../App';
import { tap } from '../../testing/renderApp';
import { testPhone } from '../../testing/testPhone';

test('storage that cannot be read is reported, and opened once it can', async () => {
  const { sessionManager, device } = testPhone();
  device.storage.before = () => Promise.reject(new Error('I/O error'));
  render(<App sessionManager={sessionManager} />);
  await screen.findByText('The saved records cannot be read');
  await tap('Try again');
  expect(screen.getByText('The records still cannot be read.')).toBeOnTheScreen();

  device.storage.before = () => undefined;
  await tap('Try again');
  expect(screen.getByLabelText('Organisation code')).toBeOnTheScreen();
});
