import { useRef, type RefObject } from 'react';
import type { ScrollView, ScrollViewProps, View } from 'react-native';

/** Leaves part of what comes before in view, so that it is plain that the content has moved. */
const MARGIN = 44;

export interface Reveal {
  scrollProps: ScrollViewProps & { ref: RefObject<ScrollView | null> };
  /** For the one view that holds all that scrolls. */
  contentRef: RefObject<View | null>;
  targetRef: RefObject<View | null>;
  /** Scrolls to the target, unless all of it is in view. */
  showTarget: (how: { animated: boolean }) => void;
  showTop: () => void;
}

export function useReveal(): Reveal {
  const ref = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const targetRef = useRef<View>(null);
  const viewport = useRef({ top: 0, height: 0 });

  function showTarget({ animated }: { animated: boolean }) {
    if (!contentRef.current) return;
    targetRef.current?.measureLayout(contentRef.current, (_x, y, _width, height) => {
      const { top, height: visible } = viewport.current;
      if (y >= top && y + height <= top + visible) return;
      ref.current?.scrollTo({ y: y + height > visible ? y - MARGIN : 0, animated });
    });
  }

  function showTop() {
    // A browser would lay the page out for this even if it is at the top.
    if (viewport.current.top > 0) ref.current?.scrollTo({ y: 0, animated: false });
  }

  const scrollProps: Reveal['scrollProps'] = {
    ref,
    scrollEventThrottle: 100,
    onScroll: ({ nativeEvent }) => (viewport.current.top = nativeEvent.contentOffset.y),
    onLayout: ({ nativeEvent }) => (viewport.current.height = nativeEvent.layout.height),
  };
  return { scrollProps, contentRef, targetRef, showTarget, showTop };
}
