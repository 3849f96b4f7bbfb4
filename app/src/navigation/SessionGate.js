import { useIsRestoring } from '@tanstack/react-query';
import { useEffect } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import Overlays from '../components/common/Overlays';
import PlayerCache from '../components/shell/PlayerCache';
import { shellWords } from '../constants/shellWords';
import { useMe } from '../hooks/useAccount';
import { useSessionStart } from '../hooks/useSessionStart';
import OnboardingScreen from '../screens/account/OnboardingScreen';
import WelcomeScreen from '../screens/account/WelcomeScreen';
import { useAppFonts, useTheme } from '../theme';
import { holdLinks } from './openingLink';
import RootStack from './RootStack';

function SignedIn() {
  const { data: me } = useMe();
  // Waiting for the saved copy lets the first screen be drawn once, with its content.
  const isRestoring = useIsRestoring();
  if (!me || isRestoring) return null;
  return me.onboarded ? <RootStack /> : <OnboardingScreen />;
}

/** Welcome, then Onboarding, then the app. The navigator comes last, so a link waits for it. */
export default function SessionGate() {
  const { colors } = useTheme();
  const hasFonts = useAppFonts();
  const { status, userId } = useSessionStart();
  useEffect(holdLinks, []);

  if (!hasFonts || status === 'starting') {
    return (
      <ActivityIndicator
        aria-label={shellWords.starting}
        size="large"
        color={colors.accent}
        style={styles.fill}
      />
    );
  }
  return (
    <PlayerCache key={userId} userId={userId}>
      {status === 'signedIn' ? <SignedIn /> : <WelcomeScreen />}
      <Overlays />
    </PlayerCache>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
