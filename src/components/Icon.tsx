import Feather from '@expo/vector-icons/Feather';
import type { ReactNode } from 'react';

import { colors, type ColorName } from '../theme';

export type IconName = keyof typeof Feather.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

export function Icon({ name, size = 20, color = 'textPrimary' }: IconProps): ReactNode {
  return <Feather name={name} size={size} color={colors[color]} aria-hidden />;
}
