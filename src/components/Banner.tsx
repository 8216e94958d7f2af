import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { colors, radii, spacing } from '../theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Column, layout, Row } from './Stack';
import { Touchable } from './Touchable';

export type Tone = 'highlight' | 'success' | 'error';

interface BannerProps {
  icon: IconName;
  message: string;
  tone?: Tone;
  action?: { label: string; onPress(): void };
}

export function Banner({ icon, message, tone = 'highlight', action }: BannerProps): ReactNode {
  const content = (
    <Row style={[styles.banner, { backgroundColor: colors[`${tone}Tint`] }]}>
      <Icon name={icon} size={16} color={tone} />
      <Column gap="xxs" style={layout.fill}>
        <AppText variant="label" color={tone}>
          {message}
        </AppText>
        {action && <AppText variant="labelStrong">{action.label}</AppText>}
      </Column>
      {action && <Icon name="chevron-right" size={16} />}
    </Row>
  );
  if (!action) return content;
  return (
    <Touchable label={action.label} accessibilityHint={message} onPress={() => action.onPress()}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: 14, paddingVertical: spacing.sm, borderRadius: radii.banner },
});
