import { useImperativeHandle, useState } from 'react';
import type { Dispatch, PropsWithChildren, ReactNode, Ref, SetStateAction } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { Size } from './ink';

const PEN = {
  fill: 'none',
  stroke: '#111111',
  strokeWidth: 3,
  strokeLinecap: 'round',
  strokeLinejoin: 'round',
} as const;

export function InkLayer({ path, ...box }: Size & { path: string }): ReactNode {
  return (
    <Layer {...box}>
      <Path d={path} {...PEN} />
    </Layer>
  );
}

export interface LiveInk {
  show: Dispatch<SetStateAction<string>>;
}

export function LiveInkLayer({ ref, ...box }: Size & { ref: Ref<LiveInk> }): ReactNode {
  return (
    <Layer {...box}>
      <LivePath ref={ref} />
    </Layer>
  );
}

/** A phone redraws a whole Svg when any part changes, so each part of the ink has its own. */
function Layer({ width, height, children }: PropsWithChildren<Size>): ReactNode {
  return (
    <View style={styles.layer}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`}>
        {children}
      </Svg>
    </View>
  );
}

/** Holds its own path, so that a moving pen renders this and nothing else. */
function LivePath({ ref }: { ref: Ref<LiveInk> }): ReactNode {
  const [path, setPath] = useState('');
  useImperativeHandle(ref, () => ({ show: setPath }), []);
  return <Path d={path} {...PEN} />;
}

// Spares a browser from laying out and painting the page behind each move.
const OWN_BROWSER_LAYER: object = { contain: 'strict', willChange: 'transform' };

const styles = StyleSheet.create({
  layer: { ...OWN_BROWSER_LAYER, position: 'absolute', inset: 0, pointerEvents: 'none' },
});
