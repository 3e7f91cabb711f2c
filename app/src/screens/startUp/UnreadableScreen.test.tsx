import { render, screen } from '@testing-library/react-native';
import { App } from '../../../App';
import { testPhone } from '../../services/testing/testPhone';
import { tap } from '../../testing/renderApp';

test('storage that cannot be read is reported, and opened once it can', async () => {
  const { phone, device } = testPhone();
  device.storage.before = () => Promise.reject(new Error('I/O error'));
  render(<App phone={phone} />);
  await screen.findByText('The saved records cannot be read');
  await tap('Try again');
  expect(screen.getByText('The records still cannot be read.')).toBeOnTheScreen();

  device.storage.before = () => undefined;
  await tap('Try again');
  expect(screen.getByLabelText('Organisation code')).toBeOnTheScreen();
});
