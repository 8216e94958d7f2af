import type { ReactNode } from 'react';

import type { ColorName } from '../theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { layout, Row } from './Stack';
import { Touchable } from './Touchable';

interface TextButtonProps {
  label: string;
  onPress(): void;
  icon?: IconName;
  color?: ColorName;
}

export function TextButton({ label, onPress, icon, color }: TextButtonProps): ReactNode {
  return (
    <Touchable label={label} onPress={() => onPress()}>
      <Row gap="xs">
        {icon && <Icon name={icon} size={15} color={color} />}
        <AppText variant="labelStrong" color={color} style={layout.shrink}>
          {label}
        </AppText>
      </Row>
    </Touchable>
  );
}
