import { useState, type ReactNode } from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';

import { describeValidationError } from '../i18n/describeError';
import { useLocale } from '../i18n/useLocale';

import { IconButton } from './IconButton';
import { TextField, type TextFieldProps } from './TextField';

interface FormFieldProps<Values extends FieldValues, Output> extends TextFieldProps {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
}

/** A text field of a form. Its own validation error takes precedence over `error`. */
export function FormField<Values extends FieldValues, Output>({
  control,
  name,
  error,
  ...props
}: FormFieldProps<Values, Output>): ReactNode {
  const locale = useLocale();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={describeValidationError(locale, fieldState.error?.message) ?? error}
      {...props}
    />
  );
}

export function PasswordField<Values extends FieldValues, Output>(
  props: FormFieldProps<Values, Output>,
): ReactNode {
  const { t } = useLocale();
  const [isVisible, setIsVisible] = useState(false);
  return (
    <FormField
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoCorrect={false}
      trailing={
        <IconButton
          icon={isVisible ? 'eye-off' : 'eye'}
          label={t(isVisible ? 'authentication.hidePassword' : 'authentication.showPassword')}
          fill="transparent"
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...props}
    />
  );
}
