import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';
import { useActiveTheme } from '../../theme';

/** Two soft lights in opposite corners, behind the form. */
export function Glows(): ReactNode {
  const { colors, dark } = useActiveTheme();
  const strength = dark ? 0.24 : 0.13;
  const glows = [
    { id: 'upper', cx: '95%', cy: '8%', color: colors.fill },
    { id: 'lower', cx: '0%', cy: '80%', color: dark ? '#3b6fe0' : '#f59e0b' },
  ];
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%">
        <Defs>
          {glows.map(({ color, ...place }) => (
            <RadialGradient key={place.id} {...place} r="55%" gradientUnits="userSpaceOnUse">
              <Stop offset={0} stopColor={color} stopOpacity={strength} />
              <Stop offset={1} stopColor={color} stopOpacity={0} />
            </RadialGradient>
          ))}
        </Defs>
        {glows.map(({ id }) => (
          <Rect key={id} width="100%" height="100%" fill={`url(#${id})`} />
        ))}
      </Svg>
    </View>
  );
}
