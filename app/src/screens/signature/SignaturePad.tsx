import { useMemo, useRef, useState } from 'react';
import type { Dispatch, ReactNode, SetStateAction } from 'react';
import { Keyboard, StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { Text } from '../../components';
import { t } from '../../i18n';
import { useStyles, type Theme } from '../../theme';
import { addToInk, boxFor, toPath, type Ink, type Point, type Size } from './ink';
import { InkLayer, LiveInkLayer, type LiveInk } from './InkLayer';
import { createPen } from './pen';

// Dark ink on white paper in both themes, as the office will print it.
const PAPER = { ground: '#ffffff', line: '#cbd5e1', hint: '#475569' };
// The keyboard can squeeze the paper until the hint would cover the ink.
const SMALLEST_WITH_HINT = 0.35;

interface Props {
  ink?: Ink;
  setInk: Dispatch<SetStateAction<Ink | undefined>>;
}

/** Fills the room that it is given with the largest paper of the ink's shape. */
export function SignaturePad({ ink, setInk }: Props): ReactNode {
  const styles = useStyles(stylesFor);
  const [room, setRoom] = useState<Size>({ width: 1, height: 1 });
  const box = ink?.box ?? boxFor(room);
  const scale = Math.min(room.width / box.width, room.height / box.height);
  return (
    <View
      style={styles.room}
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setRoom(layout)}
    >
      <Paper key={box.height} {...box} scale={scale} path={ink?.path ?? ''} setInk={setInk} />
    </View>
  );
}

type PaperProps = Size & Pick<Props, 'setInk'> & { scale: number; path: string };

function Paper({ width, height, scale, path, setInk }: PaperProps): ReactNode {
  const styles = useStyles(stylesFor);
  const [piece, setPiece] = useState<LiveInk | null>(null);
  const [stroke, setStroke] = useState<LiveInk | null>(null);
  const origin = useRef<Point>({ x: 0, y: 0 });
  const pen = useMemo(() => {
    const box = { width, height };
    return createPen(box, {
      onDraw: (points) => piece?.show(toPath(points)),
      onPiece: (points) => stroke?.show((drawn) => drawn + toPath(points)),
      onStroke(pieces) {
        setInk((ink) => addToInk(ink, box, pieces));
        stroke?.show('');
      },
    });
  }, [width, height, piece, stroke, setInk]);

  // `locationX` goes wrong once a touch leaves the view, so it only serves to find the corner.
  function begin({ nativeEvent: { pageX, pageY, locationX, locationY } }: GestureResponderEvent) {
    origin.current = { x: pageX - locationX, y: pageY - locationY };
    // On Android, true keeps native views from taking the gesture.
    return true;
  }

  function follow(action: 'press' | 'move' | 'lift', { nativeEvent }: GestureResponderEvent) {
    for (const { identifier, pageX, pageY } of nativeEvent.changedTouches) {
      const point = {
        x: (pageX - origin.current.x) / scale,
        y: (pageY - origin.current.y) / scale,
      };
      pen[action](identifier, point);
    }
  }

  return (
    <View
      accessible
      role="img"
      aria-label={t('signature.pad')}
      style={[styles.paper, { width: width * scale, height: height * scale }]}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={begin}
      onResponderStart={(event) => follow('press', event)}
      onResponderMove={(event) => follow('move', event)}
      onResponderEnd={(event) => follow('lift', event)}
      onResponderTerminate={() => pen.lift()}
      onResponderRelease={Keyboard.dismiss}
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
