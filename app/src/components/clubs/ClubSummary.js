import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { VERIFICATIONS, clubWords as words } from '../../constants/clubWords';
import { useHostingObstacle } from '../../hooks/useHosting';
import { space } from '../../theme';
import AppText from '../common/AppText';
import Banner from '../common/Banner';
import Button from '../common/Button';
import Card from '../common/Card';
import Pill from '../common/Pill';

function OrganiserButtons({ id }) {
  const navigation = useNavigation();
  const obstacle = useHostingObstacle();
  const shared = {
    compact: true,
    variant: 'tinted',
    disabled: Boolean(obstacle),
    style: styles.button,
  };
  return (
    <>
      <Banner tone="warning" message={words.obstacles[obstacle]} />
      <View style={styles.wrap}>
        <Button
          {...shared}
          icon="create-outline"
          label={words.edit}
          onPress={() => navigation.navigate('EditClub', { id })}
        />
        <Button
          {...shared}
          icon="trophy-outline"
          label={words.postTournament}
          onPress={() => navigation.navigate('PostTournament', { id })}
        />
      </View>
    </>
  );
}

export default function ClubSummary({ club }) {
  return (
    <Card>
      <View style={styles.wrap}>
        <Pill {...VERIFICATIONS[club.verification]} />
        <Pill icon="location-outline" label={club.place.name} />
      </View>
      <AppText role="heading" aria-level={2} variant="title">
        {club.name}
      </AppText>
      <Banner icon="eye-off-outline" message={words.unlisted[club.verification]} />
      {club.isOrganiser ? <OrganiserButtons id={club.id} /> : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  wrap: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  button: { flexGrow: 1 },
});
