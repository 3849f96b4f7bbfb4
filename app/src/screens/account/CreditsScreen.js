import { Linking } from 'react-native';
import Card from '../../components/common/Card';
import Icon from '../../components/common/Icon';
import QueryView from '../../components/common/QueryView';
import Row from '../../components/common/Row';
import Screen from '../../components/common/Screen';
import { settingsWords } from '../../constants/accountWords';
import { DATA_CREDITS, importedCredit } from '../../constants/dataCredits';
import { useVenueCredits } from '../../hooks/useVenueCredits';

const linkTo = (url) => ({
  role: 'link',
  right: <Icon name="open-outline" tone="muted" />,
  onPress: () => Linking.openURL(url),
});

const CreditList = ({ credits }) => (
  <Card flush>
    {credits.map(({ name, use, url }) => (
      <Row key={name} label={name} hint={use} {...(url && linkTo(url))} />
    ))}
  </Card>
);

export default function CreditsScreen() {
  const imported = useVenueCredits();
  return (
    <Screen scroll back title={settingsWords.credits}>
      <CreditList credits={DATA_CREDITS} />
      <QueryView query={imported}>
        {(lists) => (lists.length > 0 ? <CreditList credits={lists.map(importedCredit)} /> : null)}
      </QueryView>
    </Screen>
  );
}
