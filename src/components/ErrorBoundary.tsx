import { hide as hideSplashScreen } from 'expo-splash-screen';
import { Component, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocale } from '../i18n/useLocale';
import { colors, spacing } from '../theme';

import { EmptyState } from './EmptyState';

function CrashMessage({ onRestart }: { onRestart(): void }): ReactNode {
  const { t } = useLocale();
  return (
    <View style={styles.container}>
      <EmptyState
        icon="alert-triangle"
        title={t('errors.crashTitle')}
        description={t('errors.crashDescription')}
        action={{ label: t('errors.crashAction'), onPress: onRestart }}
      />
    </View>
  );
}

/** Replaces a crashed tree with a message whose button mounts the tree again. */
export class ErrorBoundary extends Component<{ children: ReactNode }, { hasCrashed: boolean }> {
  state = { hasCrashed: false };

  static getDerivedStateFromError(): { hasCrashed: boolean } {
    return { hasCrashed: true };
  }

  componentDidCatch(): void {
    hideSplashScreen();
  }

  render(): ReactNode {
    if (!this.state.hasCrashed) return this.props.children;
    return <CrashMessage onRestart={() => this.setState({ hasCrashed: false })} />;
  }
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    justifyContent: 'center',
    padding: spacing.md,
    backgroundColor: colors.background,
  },
});
