import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, type ColorName } from '../theme';

import { AppText } from './AppText';
import { Circle } from './Circle';
import { Icon, type IconName } from './Icon';
import { layout, Row } from './Stack';
import { SwitchIndicator } from './SwitchIndicator';
import { Touchable } from './Touchable';

interface RowProps {
  title: string;
  subtitle?: string;
  subtitleLineCount?: number;
  icon?: IconName;
  color?: ColorName;
  iconColor?: ColorName;
}

export function ListRow({
  title,
  subtitle,
  subtitleLineCount,
  icon,
  color,
  iconColor = color,
  children,
}: RowProps & { children?: ReactNode }): ReactNode {
  return (
    <Row style={styles.row}>
      {icon && (
        <Circle size={38} color="background">
          <Icon name={icon} size={17} color={iconColor} />
        </Circle>
      )}
      <View style={layout.fill}>
        <AppText variant="bodyStrong" color={color}>
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText variant="label" color="textSecondary" numberOfLines={subtitleLineCount}>
            {subtitle}
          </AppText>
        )}
      </View>
      {children}
    </Row>
  );
}

const ACTION_ICONS = { screen: 'chevron-right', link: 'external-link', command: null } as const;

interface ActionRowProps extends RowProps {
  onPress(): void;
  kind?: keyof typeof ACTION_ICONS;
}

export function ActionRow({ onPress, kind = 'screen', ...row }: ActionRowProps): ReactNode {
  const trailingIcon = ACTION_ICONS[kind];
  return (
    <Touchable
      label={row.title}
      accessibilityHint={row.subtitle}
      role={kind === 'link' ? 'link' : 'button'}
      onPress={() => onPress()}
    >
      <ListRow {...row}>
        {trailingIcon && <Icon name={trailingIcon} size={18} color="textSecondary" />}
      </ListRow>
    </Touchable>
  );
}

interface SwitchRowProps extends RowProps {
  isOn: boolean;
  onChange(isOn: boolean): void;
  isDisabled?: boolean;
}

export function SwitchRow({ isOn, onChange, isDisabled, ...row }: SwitchRowProps): ReactNode {
  return (
    <Touchable
      label={row.title}
      accessibilityHint={row.subtitle}
      role="switch"
      aria-checked={isOn}
      disabled={isDisabled}
      onPress={() => onChange(!isOn)}
    >
      <ListRow {...row}>
        <SwitchIndicator isOn={isOn} isDisabled={isDisabled} />
      </ListRow>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 60, columnGap: 12, paddingVertical: spacing.sm },
});
