import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { tap } from './renderApp';
import { local } from './timeEntries';

/** Chooses a time of day in the platform's picker. */
export async function pickTime(label: string, time: string): Promise<void> {
  const picked = new Date(local(time));
  if (Platform.OS === 'android') {
    const open = jest.spyOn(DateTimePickerAndroid, 'open').mockImplementation(() => undefined);
    await tap(new RegExp(`^${label}`));
    act(() => open.mock.lastCall?.[0].onValueChange?.({} as never, picked));
  } else {
    const picker = screen.UNSAFE_getByProps({ accessibilityLabel: label, display: 'compact' });
    fireEvent(picker, 'valueChange', {}, picked);
  }
}
