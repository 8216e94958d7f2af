import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { colors, type ColorName } from '../theme';

import { layout } from './Stack';

/** The font scale that text inside a circle of fixed size can reach. */
export const CIRCLE_MAX_FONT_SCALE = 1.2;

interface CircleProps extends ViewProps {
  size: number;
  color?: ColorName;
  borderColor?: ColorName;
}

export function Circle({
  size,
  color = 'transparent',
  borderColor,
  style,
  ...props
}: CircleProps): ReactNode {
  const shape = {
    width: size,
    height: size,
    borderRadius: size / 2,
    backgroundColor: colors[color],
  };
  const border = borderColor && { borderWidth: 1.5, borderColor: colors[borderColor] };
  return <View style={[layout.center, shape, border, style]} {...props} />;
}
