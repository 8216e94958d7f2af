import type { ReactNode } from 'react';

import { Circle } from './Circle';
import { Icon, type IconName } from './Icon';

interface CheckCircleProps {
  isChecked: boolean;
  size?: number;
  uncheckedIcon?: IconName;
}

export function CheckCircle({ isChecked, size = 24, uncheckedIcon }: CheckCircleProps): ReactNode {
  return isChecked ? (
    <Circle size={size} color="selectedFill">
      <Icon name="check" size={16} color="textInverse" />
    </Circle>
  ) : (
    <Circle size={size} borderColor="outline">
      {uncheckedIcon && <Icon name={uncheckedIcon} size={16} />}
    </Circle>
  );
}
