import { SECOND } from '@social-care-shift/core';
import type { ReactNode } from 'react';
import { useNow } from '../../hooks/useNow';

/** A piece of text that redraws itself each second, and nothing around it. Put it inside a Text. */
export function Ticking({ text }: { text: (now: number) => string }): ReactNode {
  return text(useNow(SECOND));
}
