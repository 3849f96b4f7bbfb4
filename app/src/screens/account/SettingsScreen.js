import Constants from 'expo-constants';
import { useState } from 'react';
import CitySheet from '../../components/account/CitySheet';
import MyDataSection from '../../components/account/MyDataSection';
import OperatorRows from '../../components/account/OperatorRows';
import PasswordSheet from '../../components/account/PasswordSheet';
import Card from '../../components/common/Card';
import Row from '../../components/common/Row';
import Screen from '../../components/common/Screen';
import Section from '../../components/common/Section';
import { settingsWords as words } from '../../constants/accountWords';
import { useMe } from '../../hooks/useAccount';
import { useSignOut } from '../../hooks/useSignIn';
import { cityLabel } from '../../utils/cityLabel';

const PREFERENCES = [
  { route: 'NotificationSettings', icon: 'notifications-outline', label: words.notifications },
  { route: 'Privacy', icon: 'shield-checkmark-outline', label: words.privacy },
  { route: 'Blocked', icon: 'ban-outline', label: words.blocked },
];

export default function SettingsScreen({ navigation }) {
  const { data: me } = useMe();
  const { askAndSignOut, isPending: isLeaving } = useSignOut();
  const [sheet, setSheet] = useState(null);
  const closeSheet = () => setSheet(null);
  const passwordLabel = me.hasPassword ? words.changePassword : words.setPassword;

  return (
    <Screen scroll back title={words.title}>
      <Section flush title={words.account}>
        <Row icon="mail-outline" tone="muted" label={me.email} hint={words.emailHint} />
        <Row
          icon="location-outline"
          label={words.city}
          hint={cityLabel(me.city)}
          onPress={() => setSheet('city')}
        />
        <Row
          icon="key-outline"
          label={passwordLabel}
          hint={words.passwordHint}
          onPress={() => setSheet('password')}
        />
      </Section>
      <Section flush title={words.preferences}>
        {PREFERENCES.map(({ route, ...row }) => (
          <Row key={route} {...row} onPress={() => navigation.navigate(route)} />
        ))}
      </Section>
      <MyDataSection />
      <Section flush title={words.about}>
        <OperatorRows />
        <Row
          icon="library-outline"
          label={words.credits}
          onPress={() => navigation.navigate('Credits')}
        />
        <Row
          icon="information-circle-outline"
          tone="muted"
          label={words.version}
          value={Constants.expoConfig?.version}
        />
      </Section>
      <Card flush>
        <Row
          icon="log-out-outline"
          tone="error"
          label={words.signOut}
          right={null}
          disabled={isLeaving}
          onPress={askAndSignOut}
        />
      </Card>
      {sheet === 'city' ? <CitySheet onClose={closeSheet} /> : null}
      {sheet === 'password' ? (
        <PasswordSheet title={passwordLabel} email={me.email} onClose={closeSheet} />
      ) : null}
    </Screen>
  );
}
