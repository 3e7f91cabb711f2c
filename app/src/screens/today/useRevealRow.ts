import { useFocusEffect, useScrollToTop } from '@react-navigation/native';
import { useCallback, useRef, type RefObject } from 'react';
import type { ScrollView, ScrollViewProps, View } from 'react-native';

/** Leaves part of the row before in view, so that it is plain that the list has moved. */
const MARGIN = 44;

interface Reveal {
  scrollProps: ScrollViewProps & { ref: RefObject<ScrollView | null> };
  contentRef: RefObject<View | null>;
  rowRef: RefObject<View | null>;
}

/** Brings a row into view, or else the top, whenever the screen is shown or the row changes. */
export function useRevealRow(rowId: string | undefined): Reveal {
  const ref = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const rowRef = useRef<View>(null);
  const viewport = useRef({ top: 0, height: 0 });

  useScrollToTop(ref);
  useFocusEffect(
    useCallback(() => {
      const scrollTo = (y: number) => ref.current?.scrollTo({ y, animated: false });
      const reveal = () => {
        if (rowId === undefined || !contentRef.current) return scrollTo(0);
        rowRef.current?.measureLayout(contentRef.current, (_x, y, _width, height) => {
          const { top, height: visible } = viewport.current;
          if (y < top || y + height > top + visible)
            scrollTo(y + height > visible ? y - MARGIN : 0);
        });
      };
      // The rows, and the bar that shortens the list, must be laid out first.
      const timer = setTimeout(reveal, 50);
      return () => clearTimeout(timer);
    }, [rowId]),
  );

  const scrollProps: Reveal['scrollProps'] = {
    ref,
    scrollEventThrottle: 100,
    onScroll: ({ nativeEvent }) => (viewport.current.top = nativeEvent.contentOffset.y),
    onLayout({ nativeEvent: { layout } }) {
      // A browser lays out a covered screen at no height.
      if (layout.height > 0) viewport.current.height = layout.height;
    },
  };
  return { scrollProps, contentRef, rowRef };
}
