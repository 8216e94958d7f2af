import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { colors, radii, sizes, spacing, typography } from '../theme';

import { AppText } from './AppText';
import { FieldError } from './FieldError';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Stack';

interface AppTextInputProps extends TextInputProps {
  label: string;
  ref?: Ref<TextInput>;
}

export function AppTextInput({ label, style, ...props }: AppTextInputProps): ReactNode {
  return (
    <TextInput
      aria-label={label}
      keyboardAppearance="dark"
      placeholderTextColor={colors.textTertiary}
      selectionColor={colors.switchTrack}
      cursorColor={colors.accent}
      style={[styles.text, props.multiline && styles.multilineText, style]}
      {...props}
    />
  );
}

export interface TextFieldProps extends AppTextInputProps {
  /** The label is then only spoken, because a heading or an icon names the field. */
  isLabelHidden?: boolean;
  error?: string | null;
  icon?: IconName;
  trailing?: ReactNode;
  footer?: ReactNode;
}

export function TextField({
  isLabelHidden,
  error,
  icon,
  trailing,
  footer,
  onBlur,
  style,
  ...props
}: TextFieldProps): ReactNode {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Column gap="xs">
      {!isLabelHidden && (
        <AppText variant="label" color="textSecondary" aria-hidden>
          {props.label}
        </AppText>
      )}
      <View style={[styles.frame, isFocused && styles.focused, Boolean(error) && styles.invalid]}>
        <Row style={[styles.line, Boolean(trailing) && styles.lineWithTrailing]}>
          {icon && <Icon name={icon} size={18} color="textTertiary" />}
          <AppTextInput
            {...props}
            onFocus={() => setIsFocused(true)}
            onBlur={(event) => {
              setIsFocused(false);
              onBlur?.(event);
            }}
            style={[styles.input, style]}
          />
          {trailing}
        </Row>
        {footer}
      </View>
      <FieldError message={error} />
    </Column>
  );
}

const styles = StyleSheet.create({
  text: { ...typography.input, color: colors.textPrimary, outlineWidth: 0, outlineStyle: 'solid' },
  multilineText: { ...typography.body, textAlignVertical: 'top' },
  frame: {
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surfaceRaised,
  },
  focused: { borderColor: colors.textSecondary },
  invalid: { borderColor: colors.error },
  line: { paddingLeft: spacing.md, paddingRight: spacing.md },
  lineWithTrailing: { paddingRight: spacing.xxs },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.control - 2,
    paddingHorizontal: 0,
    paddingVertical: 12,
  },
});
