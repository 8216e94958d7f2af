import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { colors, radii, sizes, spacing } from '../theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { layout } from './Stack';
import { Touchable } from './Touchable';

interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: 'primary' | 'outline' | 'destructive' | 'plain';
  icon?: IconName;
  trailingIcon?: IconName;
  accessibilityLabel?: string;
  isLoading?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  trailingIcon,
  accessibilityLabel = label,
  isLoading = false,
  style,
}: ButtonProps): ReactNode {
  const color = variant === 'primary' ? 'textInverse' : 'textPrimary';
  return (
    <Touchable
      label={accessibilityLabel}
      onPress={() => onPress()}
      disabled={isLoading}
      aria-busy={isLoading}
      style={[styles.button, styles[variant], style]}
    >
      {isLoading ? (
        <ActivityIndicator color={colors[color]} aria-hidden />
      ) : (
        icon && <Icon name={icon} size={18} color={color} />
      )}
      <AppText variant="subtitle" color={color} isCentered style={layout.shrink}>
        {label}
      </AppText>
      {trailingIcon && <Icon name={trailingIcon} size={18} color={color} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: sizes.control,
    paddingHorizontal: 20,
    paddingVertical: spacing.xxs,
    borderRadius: radii.pill,
  },
  primary: { backgroundColor: colors.selectedFill },
  outline: { borderWidth: 1, borderColor: colors.outline },
  destructive: { backgroundColor: colors.destructiveFill },
  plain: { minHeight: sizes.touchTarget },
});
