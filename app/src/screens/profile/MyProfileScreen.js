import { StyleSheet, View } from 'react-native';
import ActivityButton from '../../components/activity/ActivityButton';
import RoleRows from '../../components/clubs/RoleRows';
import Banner from '../../components/common/Banner';
import Button from '../../components/common/Button';
import IconButton from '../../components/common/IconButton';
import Screen from '../../components/common/Screen';
import MyEventsStrip from '../../components/events/MyEventsStrip';
import IdentityCard from '../../components/players/IdentityCard';
import MyRatings from '../../components/ratings/MyRatings';
import { PROFILE_WORDS as words } from '../../constants/playerWords';
import { useMe } from '../../hooks/useAccount';
import { useShareProfile } from '../../hooks/useShareLink';
import { space } from '../../theme';

export default function MyProfileScreen({ navigation }) {
  const { data: me } = useMe();
  const shareMyLink = useShareProfile(me);

  const actions = (
    <>
      <ActivityButton />
      <IconButton
        icon="settings-outline"
        label={words.settings}
        onPress={() => navigation.navigate('Settings')}
      />
    </>
  );

  return (
    <Screen scroll title={words.myTitle} actions={actions}>
      {me.status === 'suspended' ? <Banner tone="warning" message={words.suspended} /> : null}
      <IdentityCard name={me.displayName} cityName={me.city.name} skillLevel={me.skillLevel}>
        <View style={styles.buttons}>
          <Button
            compact
            variant="outline"
            icon="create-outline"
            label={words.edit}
            onPress={() => navigation.navigate('EditProfile')}
            style={styles.button}
          />
          <Button
            compact
            icon="share-outline"
            label={words.shareMine}
            onPress={shareMyLink}
            style={styles.button}
          />
        </View>
      </IdentityCard>
      <MyEventsStrip />
      <MyRatings myId={me.id} />
      <RoleRows me={me} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  button: { flexGrow: 1 },
});
