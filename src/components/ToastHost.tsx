import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { useLocale } from '../i18n/useLocale';
import { useAppRuntime, useStatus } from '../runtime/contexts';
import type { Toast } from '../store/status';
import { colors, motion, radii, sizes, spacing } from '../theme';

import { AppText } from './AppText';
import { TextButton } from './TextButton';

const TOAST_DURATION_MS = 7000;

function ToastView({ message, action }: Toast): ReactNode {
  useAnnouncement(message);
  return (
    <Animated.View entering={FadeInDown.duration(motion.entranceMs)} style={styles.toast}>
      <AppText variant="label" role="alert" style={styles.message}>
        {message}
      </AppText>
      {action && <TextButton {...action} color="highlight" />}
    </Animated.View>
  );
}

/** Shows the current toast. A storage error stays until the user closes it. */
export function ToastHost(): ReactNode {
  const { t } = useLocale();
  const { status } = useAppRuntime();
  const insets = useSafeAreaInsets();
  const toast = useStatus('toast');
  const hasStorageError = useStatus('hasStorageError');

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(() => status.setState({ toast: null }), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast, status]);

  function runAction(): void {
    status.setState({ toast: null });
    toast?.action?.onPress();
  }

  return (
    <View style={[styles.host, { bottom: insets.bottom + sizes.tabBar + spacing.lg }]}>
      {hasStorageError && (
        <ToastView
          message={t('errors.storage')}
          action={{
            label: t('common.close'),
            onPress: () => status.setState({ hasStorageError: false }),
          }}
        />
      )}
      {toast && (
        <ToastView
          message={toast.message}
          action={toast.action && { label: toast.action.label, onPress: runAction }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  host: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    gap: spacing.xs,
    pointerEvents: 'box-none',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.background,
  },
  message: { flex: 1, paddingVertical: spacing.md },
});
