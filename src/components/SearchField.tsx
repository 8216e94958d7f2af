import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useLocale } from '../i18n/useLocale';
import { sizes } from '../theme';

import { IconButton } from './IconButton';
import { TextField, type TextFieldProps } from './TextField';

interface SearchFieldProps extends TextFieldProps {
  value: string;
  onChangeText(text: string): void;
}

export function SearchField(props: SearchFieldProps): ReactNode {
  const { t } = useLocale();
  return (
    <TextField
      isLabelHidden
      role="searchbox"
      icon="search"
      placeholder={props.label}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      trailing={
        props.value !== '' && (
          <IconButton
            icon="x"
            label={t('common.clearSearch')}
            fill="transparent"
            color="textSecondary"
            onPress={() => props.onChangeText('')}
          />
        )
      }
      style={styles.input}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  input: { minHeight: sizes.touchTarget },
});
