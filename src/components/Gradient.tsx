import { useId, type ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { Defs, Ellipse, RadialGradient, Stop, Svg } from 'react-native-svg';

import grainImage from '../../assets/grain.png';
import { colors } from '../theme';

type GradientStop = [offset: number, color: string, opacity: number];

// From the bottom layer to the top one.
const LAYERS: GradientStop[][] = [
  [
    [0, colors.gradientBurgundy, 1],
    [0.62, colors.gradientBurgundy, 1],
    [1, colors.gradientBurgundy, 0],
  ],
  [
    [0, colors.gradientOrange, 1],
    [0.5, colors.gradientOrange, 1],
    [1, colors.gradientOrange, 0],
  ],
  [
    [0, colors.gradientCream, 1],
    [0.4, colors.gradientGold, 1],
    [1, colors.gradientGold, 0],
  ],
];

/** The common centre, and the horizontal and vertical radius of each layer, in percent. */
const SHAPES = {
  hero: {
    cx: 104,
    cy: 106,
    radii: [
      [175, 98],
      [100, 76],
      [56, 48],
    ],
  },
  card: {
    cx: 106,
    cy: 90,
    radii: [
      [112, 300],
      [66, 190],
      [32, 100],
    ],
  },
  welcome: {
    cx: 112,
    cy: 28,
    radii: [
      [190, 40],
      [116, 27],
      [56, 17],
    ],
  },
  corner: { cx: -110, cy: 165, radii: [[260, 118]] },
} as const;

/** Fills its parent with the brand's grainy gradient. */
export function Gradient({ shape }: { shape: keyof typeof SHAPES }): ReactNode {
  const id = useId();
  const { cx, cy, radii } = SHAPES[shape];
  return (
    <View aria-hidden style={styles.container}>
      <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
        <Defs>
          {LAYERS.map((stops, index) => (
            <RadialGradient key={index} id={id + index}>
              {stops.map(([offset, color, opacity]) => (
                <Stop key={offset} offset={offset} stopColor={color} stopOpacity={opacity} />
              ))}
            </RadialGradient>
          ))}
        </Defs>
        {radii.map(([rx, ry], index) => (
          <Ellipse key={index} cx={cx} cy={cy} rx={rx} ry={ry} fill={`url(#${id + index})`} />
        ))}
      </Svg>
      <Image source={grainImage} resizeMode="repeat" fadeDuration={0} style={styles.grain} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { ...StyleSheet.absoluteFill, overflow: 'hidden', pointerEvents: 'none' },
  grain: { position: 'absolute', width: '100%', height: '100%' },
});
