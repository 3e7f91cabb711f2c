import { useDeferredValue, type ReactNode } from 'react';

interface Props {
  children: ReactNode;
  /** Only its first drawing is put off. Changes show at once. */
  onlyAtFirst?: boolean;
}

/** Draws its content just after the rest of the screen, so that no tap or slide waits for it. */
export function Deferred({ children, onlyAtFirst }: Props): ReactNode {
  const shown = useDeferredValue(children, null);
  return shown !== null && onlyAtFirst ? children : shown;
}
