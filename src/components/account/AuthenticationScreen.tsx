import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { sizes, spacing } from '../../theme';
import { Gradient } from '../Gradient';
import { Logo } from '../Logo';
import { OfflineBanner } from '../OfflineBanner';
import { ScrollScreen } from '../Screen';
import { PageHeading, ScreenHeader } from '../ScreenHeader';
import { Column } from '../Stack';

/** The frame of the screens that lead to a session. */
export function AuthenticationScreen({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactNode {
  const navigation = useNavigation();

  function navigateBack(): void {
    // After a session expires, the sign-in screen is the only one in the stack.
    if (navigation.canGoBack()) navigation.goBack();
    else navigation.reset({ routes: [{ name: 'Welcome' }] });
  }

  return (
    <ScrollScreen
      background={<Gradient shape="corner" />}
      header={<ScreenHeader onBack={navigateBack} />}
      gap="md"
      keyboardClearance={2 * sizes.control + spacing.lg}
    >
      <Column gap="sm" style={styles.heading}>
        <Logo />
        <PageHeading>{title}</PageHeading>
      </Column>
      <OfflineBanner />
      {children}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: spacing.md },
});
