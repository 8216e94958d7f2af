import { Picker } from '@react-native-picker/picker';
import { useState, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { useLocale } from '../i18n/useLocale';
import { colors, radii, sizes, typography } from '../theme';

import { Button } from './Button';
import { Sheet } from './Sheet';
import { layout } from './Stack';

interface OptionPickerProps<Value extends string> {
  title: string;
  options: { value: Value; label: string }[];
  value: Value;
  onChange(value: Value): void;
  renderTrigger(openPicker: () => void): ReactNode;
}

function renderItems(options: { value: string; label: string }[]): ReactNode {
  return options.map(({ value, label }) => <Picker.Item key={value} value={value} label={label} />);
}

/** A touch reaches the invisible picker that covers the trigger; a screen reader, the trigger. */
function DialogPicker<Value extends string>({
  title,
  options,
  value,
  onChange,
  renderTrigger,
}: OptionPickerProps<Value>): ReactNode {
  const [picker, setPicker] = useState<Picker<Value> | null>(null);
  return (
    <View style={layout.shrink}>
      {renderTrigger(() => picker?.focus())}
      <View aria-hidden style={styles.hiddenPicker}>
        <Picker
          ref={setPicker}
          mode="dialog"
          style={layout.fill}
          prompt={title}
          accessibilityLabel={title}
          selectedValue={value}
          onValueChange={(selectedValue) => selectedValue !== value && onChange(selectedValue)}
        >
          {renderItems(options)}
        </Picker>
      </View>
    </View>
  );
}

/** The wheel reports every option that it stops on, so only "Done" commits the choice. */
function WheelPicker<Value extends string>({
  title,
  options,
  value,
  onChange,
  renderTrigger,
}: OptionPickerProps<Value>): ReactNode {
  const { t } = useLocale();
  const [draftValue, setDraftValue] = useState<Value | null>(null);
  return (
    <>
      {renderTrigger(() => setDraftValue(value))}
      {draftValue !== null && (
        <Sheet title={title} onClose={() => setDraftValue(null)}>
          <Picker
            accessibilityLabel={title}
            selectedValue={draftValue}
            onValueChange={(selectedValue) => setDraftValue(selectedValue)}
            style={styles.wheel}
            itemStyle={styles.wheelItem}
          >
            {renderItems(options)}
          </Picker>
          <Button
            label={t('common.done')}
            onPress={() => {
              setDraftValue(null);
              if (draftValue !== value) onChange(draftValue);
            }}
          />
        </Sheet>
      )}
    </>
  );
}

/** The system's picker behind a styled trigger: a dialog on Android, a wheel in a sheet on iOS. */
export const OptionPicker = Platform.OS === 'android' ? DialogPicker : WheelPicker;

const styles = StyleSheet.create({
  hiddenPicker: { ...StyleSheet.absoluteFill, opacity: 0, overflow: 'hidden' },
  wheel: {
    ...typography.input,
    minHeight: sizes.control,
    borderRadius: radii.input,
    color: colors.textPrimary,
    backgroundColor: colors.surfaceRaised,
    textAlign: 'center',
  },
  wheelItem: { color: colors.textPrimary },
});
