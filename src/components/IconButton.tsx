import type { ReactNode } from 'react';

import { sizes, type ColorName } from '../theme';

import { Circle } from './Circle';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
  fill?: ColorName;
  color?: ColorName;
}

export function IconButton({
  icon,
  label,
  onPress,
  fill = 'surfaceRaised',
  color,
}: IconButtonProps): ReactNode {
  return (
    <Touchable label={label} onPress={() => onPress()}>
      <Circle size={sizes.touchTarget} color={fill}>
        <Icon name={icon} color={color} />
      </Circle>
    </Touchable>
  );
}
