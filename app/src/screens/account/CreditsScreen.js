import { Linking } from 'react-native';
import Card from '../../components/common/Card';
import Icon from '../../components/common/Icon';
import Row from '../../components/common/Row';
import Screen from '../../components/common/Screen';
import { settingsWords } from '../../constants/accountWords';
import { DATA_CREDITS } from '../../constants/dataCredits';

const linkTo = (url) => ({
  role: 'link',
  right: <Icon name="open-outline" tone="muted" />,
  onPress: () => Linking.openURL(url),
});

export default function CreditsScreen() {
  return (
    <Screen scroll back title={settingsWords.credits}>
      <Card flush>
        {DATA_CREDITS.map(({ name, use, url }) => (
          <Row key={name} label={name} hint={use} {...(url && linkTo(url))} />
        ))}
      </Card>
    </Screen>
  );
}
