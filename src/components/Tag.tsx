import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { colors, radii, spacing, type ColorName } from '../theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { layout, Row } from './Stack';

interface TagProps {
  text: string;
  icon?: IconName;
  color?: ColorName;
  fill?: ColorName;
}

export function Tag({ text, icon, color, fill = 'divider' }: TagProps): ReactNode {
  return (
    <Row gap="xxs" style={[styles.tag, { backgroundColor: colors[fill] }]}>
      {icon && <Icon name={icon} size={13} color={color} />}
      <AppText variant="caption" color={color} style={layout.shrink}>
        {text}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  tag: {
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xxs,
    borderRadius: radii.banner,
  },
});
