import { fireEvent, screen } from '@testing-library/react-native';

/** Lays the pad out at 300 × 150, in the screen's corner, and draws through these points on it. */
export function draw(...points: [number, number][]): void {
  const pad = () => screen.getByLabelText('Signature pad');
  fireEvent(pad(), 'layout', { nativeEvent: { layout: { width: 300, height: 150 } } });
  const events = points.map(([pageX, pageY]) => ({
    nativeEvent: { changedTouches: [{ identifier: 1, pageX, pageY }] },
  }));
  fireEvent(pad(), 'responderStart', events[0]);
  events.slice(1).forEach((event) => fireEvent(pad(), 'responderMove', event));
  fireEvent(pad(), 'responderEnd', events.at(-1));
}
