import { useEffect, useImperativeHandle, useMemo, useRef, useState } from 'react';
import type { Dispatch, ReactNode, RefObject, SetStateAction } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components';
import { t } from '../../i18n';
import { useStyles, type Theme } from '../../theme';
import { addToInk, boxFor, PAPER, toPath, type Ink, type Point, type Size } from './ink';
import { InkLayer, LiveInkLayer, type LiveInk } from './InkLayer';
import { createPen } from './pen';
import type { PadHandle } from './PenArea';

// The keyboard can squeeze the paper until the hint would cover the ink.
const SMALLEST_WITH_HINT = 0.35;

interface Props {
  ink?: Ink;
  setInk: Dispatch<SetStateAction<Ink | undefined>>;
  /** For the PenArea around it, which brings the touches. */
  ref: RefObject<PadHandle | null>;
}

/** Fills the room that it is given with the largest paper of the ink's shape. */
export function SignaturePad({ ink, setInk, ref }: Props): ReactNode {
  const styles = useStyles(stylesFor);
  const [room, setRoom] = useState<Size>({ width: 1, height: 1 });
  const box = ink?.box ?? boxFor(room);
  const scale = Math.min(room.width / box.width, room.height / box.height);
  // A browser measures too late for the touch that asks.
  useEffect(() => ref.current?.locate(), [ref, room, box.height]);
  return (
    <View
      style={styles.room}
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setRoom(layout)}
    >
      <Paper ref={ref} {...box} scale={scale} path={ink?.path ?? ''} setInk={setInk} />
    </View>
  );
}

type PaperProps = Size & Omit<Props, 'ink'> & { scale: number; path: string };

function Paper({ width, height, scale, path, setInk, ref }: PaperProps): ReactNode {
  const styles = useStyles(stylesFor);
  const paper = useRef<View>(null);
  const corner = useRef<Point>({ x: 0, y: 0 });
  const [piece, setPiece] = useState<LiveInk | null>(null);
  const [stroke, setStroke] = useState<LiveInk | null>(null);
  const pen = useMemo(() => {
    const box = { width, height };
    return createPen(box, {
      onDraw: (points) => piece?.show(toPath(points)),
      onPiece: (points) => stroke?.show((drawn) => drawn + toPath(points)),
      onWipe: () => [piece, stroke].forEach((layer) => layer?.show('')),
      onStroke: (pieces) => setInk((ink) => addToInk(ink, box, pieces)),
    });
  }, [width, height, piece, stroke, setInk]);

  function locate() {
    paper.current?.measure((_x, _y, _width, _height, x, y) => (corner.current = { x, y }));
  }

  useImperativeHandle(ref, () => ({
    pen,
    locate,
    pointOf: ({ pageX, pageY }) => ({
      x: (pageX - corner.current.x) / scale,
      y: (pageY - corner.current.y) / scale,
    }),
  }));

  return (
    <View
      ref={paper}
      accessible
      role="img"
      aria-label={t('signature.pad')}
      style={[styles.paper, { width: width * scale, height: height * scale }]}
    >
      {scale >= SMALLEST_WITH_HINT && (
        <View style={styles.line}>
          <Text variant="secondary" numberOfLines={1} style={styles.hint}>
            {t('signature.signHere')}
          </Text>
        </View>
      )}
      <InkLayer width={width} height={height} path={path} />
      <LiveInkLayer width={width} height={height} ref={setStroke} />
      <LiveInkLayer width={width} height={height} ref={setPiece} />
    </View>
  );
}

// Without these, a browser scrolls or selects text under the pen.
const NO_BROWSER_GESTURES: object = { touchAction: 'none', userSelect: 'none' };

const stylesFor = ({ colors, radius, space }: Theme) =>
  StyleSheet.create({
    room: { flex: 1, alignItems: 'center', justifyContent: 'center' },
    paper: {
      ...NO_BROWSER_GESTURES,
      // Out of the flow, so that it never props up the room that it is measured from.
      position: 'absolute',
      overflow: 'hidden',
      borderRadius: radius.card,
      backgroundColor: PAPER.ground,
      boxShadow: `inset 0 0 0 1px ${colors.border}`,
    },
    line: {
      position: 'absolute',
      bottom: '11%',
      left: '8%',
      right: '8%',
      paddingTop: space.sm,
      borderTopWidth: 1,
      borderColor: PAPER.line,
      pointerEvents: 'none',
    },
    hint: { color: PAPER.hint },
  });
