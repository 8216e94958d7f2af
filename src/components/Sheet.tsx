import type { ReactNode } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, spacing } from '../theme';

import { SheetPanel } from './SheetPanel';

interface SheetProps {
  title: string;
  onClose(): void;
  children: ReactNode;
}

/** A modal bottom sheet. It is open for as long as it is mounted. */
export function Sheet({ title, onClose, children }: SheetProps): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      {/* On Android a modal is a separate window, which needs its own gesture root. */}
      <GestureHandlerRootView style={[styles.backdrop, { paddingTop: insets.top }]}>
        <Pressable
          aria-hidden
          accessible={false}
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
        <SheetPanel title={title} onClose={onClose}>
          <ScrollView
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.md }]}
          >
            {children}
          </ScrollView>
        </SheetPanel>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.backdrop },
  content: { gap: spacing.sm, paddingHorizontal: spacing.md },
});
