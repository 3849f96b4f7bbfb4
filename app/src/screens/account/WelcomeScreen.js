import { useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import logo from '../../../assets/icon.png';
import AddressForm from '../../components/account/AddressForm';
import CodeForm from '../../components/account/CodeForm';
import AppText from '../../components/common/AppText';
import Banner from '../../components/common/Banner';
import Screen from '../../components/common/Screen';
import { signInWords } from '../../constants/accountWords';
import { connectionWords } from '../../constants/connectionWords';
import { shellWords } from '../../constants/shellWords';
import { useConfig } from '../../hooks/useConfig';
import { useSession } from '../../stores/session';
import { radius, space } from '../../theme';

export default function WelcomeScreen() {
  const wasRefused = useSession((session) => session.wasRefused);
  const [step, setStep] = useState({ email: '', hasCode: false });
  // Fetched now, so that the next step can say at once where the code went.
  useConfig();

  return (
    <Screen scroll contentStyle={styles.content}>
      <View style={styles.brand}>
        <Image aria-hidden alt="" source={logo} style={styles.logo} />
        <AppText center role="heading" variant="title" tone="primary">
          {shellWords.appName}
        </AppText>
        <AppText center tone="muted">
          {signInWords.tagline}
        </AppText>
      </View>
      {step.hasCode ? (
        <CodeForm
          email={step.email}
          isReset={step.isReset}
          onBack={() => setStep({ email: step.email, hasCode: false })}
        />
      ) : (
        <>
          <Banner tone="warning" message={wasRefused ? connectionWords.signedOut : null} />
          <AddressForm
            initialEmail={step.email}
            onCodeSent={(request) => setStep({ ...request, hasCode: true })}
          />
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center', padding: space.xl, gap: space.md },
  brand: { alignItems: 'center', gap: space.xs, marginBottom: space.xxl },
  logo: { width: 96, height: 96, marginBottom: space.md, borderRadius: radius.button },
});
