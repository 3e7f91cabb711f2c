import { useEffect } from 'react';
import { holdOrientation } from '../platform/orientation';

type Listeners = (screen: { route: { name: string } }) => {
  transitionEnd: (event: { data: { closing: boolean } }) => void;
};

const turnOnArrival: Listeners = ({ route }) => ({
  transitionEnd({ data }) {
    if (!data.closing) holdOrientation(route.name === 'Signature' ? 'landscape' : 'portrait');
  },
});

/**
 * Listeners for the stack, which turn the display for the signature and back. They wait until a
 * screen has slid in, since a turn during the slide can leave it laid out for the old shape.
 */
export function useOrientation(): Listeners {
  // A session can expire on any screen.
  useEffect(() => () => holdOrientation('portrait'), []);
  return turnOnArrival;
}
