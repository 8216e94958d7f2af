import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { colors, radii, sizes, spacing } from '../theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { layout, Row } from './Stack';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress(): void;
  role?: 'button' | 'checkbox' | 'radio' | 'switch' | 'tab';
  isSelected?: boolean;
  isHighlighted?: boolean;
  isLoading?: boolean;
  icon?: IconName;
  trailingIcon?: IconName;
  accessibilityLabel?: string;
}

/** A pill that turns white when selected. A checked checkbox or switch also shows a tick. */
export function Chip({
  label,
  onPress,
  role = 'button',
  isSelected = false,
  isHighlighted,
  isLoading,
  icon,
  trailingIcon,
  accessibilityLabel = label,
}: ChipProps): ReactNode {
  const isCheckable = role === 'checkbox' || role === 'switch';
  const leadingIcon = isCheckable && isSelected ? 'check' : icon;
  const unselectedColor = isHighlighted ? 'highlight' : 'textPrimary';
  const color = isSelected ? 'textInverse' : unselectedColor;
  return (
    <Touchable
      label={accessibilityLabel}
      role={role}
      aria-checked={isCheckable || role === 'radio' ? isSelected : undefined}
      aria-selected={role === 'tab' ? isSelected : undefined}
      aria-busy={isLoading}
      disabled={isLoading}
      onPress={() => onPress()}
      style={styles.target}
    >
      <Row
        gap="xs"
        style={[styles.pill, isHighlighted && styles.highlighted, isSelected && styles.selected]}
      >
        {isLoading ? (
          <ActivityIndicator color={colors[color]} aria-hidden />
        ) : (
          leadingIcon && <Icon name={leadingIcon} size={15} color={color} />
        )}
        <AppText variant="label" color={color} style={layout.shrink}>
          {label}
        </AppText>
        {trailingIcon && <Icon name={trailingIcon} size={15} color={color} />}
      </Row>
    </Touchable>
  );
}

export function ChipGroup({ children }: { children: ReactNode }): ReactNode {
  return <Row style={styles.group}>{children}</Row>;
}

const styles = StyleSheet.create({
  group: { flexWrap: 'wrap', columnGap: 8 },
  target: { maxWidth: '100%', paddingVertical: spacing.xxs },
  pill: {
    minHeight: sizes.chip,
    paddingHorizontal: 13,
    paddingVertical: spacing.xxs,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  highlighted: { borderColor: colors.highlight },
  selected: { backgroundColor: colors.selectedFill, borderColor: colors.selectedFill },
});
