import { fireEvent, screen } from '@testing-library/react-native';

const PAD_CORNER = { x: 300, y: 20 };

/** Lays the pad out at 300 × 150 and draws through these points on it with one finger. */
export function draw(...points: [number, number][]): void {
  const pad = () => screen.getByLabelText('Signature pad');
  fireEvent(pad(), 'layout', { nativeEvent: { layout: { width: 300, height: 150 } } });
  const events = points.map(([x, y]) => {
    const touch = { identifier: 1, pageX: PAD_CORNER.x + x, pageY: PAD_CORNER.y + y };
    return { nativeEvent: { ...touch, locationX: x, locationY: y, changedTouches: [touch] } };
  });
  fireEvent(pad(), 'responderGrant', events[0]);
  fireEvent(pad(), 'responderStart', events[0]);
  events.slice(1).forEach((event) => fireEvent(pad(), 'responderMove', event));
  fireEvent(pad(), 'responderEnd', events.at(-1));
}
