import { foldText } from '@local-chess/domain';
import { useState } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import PagedList from '../../components/common/PagedList';
import Screen from '../../components/common/Screen';
import StatusView from '../../components/common/StatusView';
import OfflineBar from '../../components/places/OfflineBar';
import PlayerSummary from '../../components/players/PlayerSummary';
import SearchField from '../../components/search/SearchField';
import { inboxWords, recipientWords as words } from '../../constants/chatWords';
import { PROFILE_WORDS } from '../../constants/playerWords';
import { useMe } from '../../hooks/useAccount';
import { useFriends } from '../../hooks/useFriends';
import { useMeetupLink } from '../../hooks/useMeetupLink';
import { usePlayerSearch } from '../../hooks/usePlayers';
import { useSettledValue } from '../../hooks/useSettledValue';
import { useShareProfile } from '../../hooks/useShareLink';
import { addToDraft } from '../../stores/outbox';
import { space } from '../../theme';

/** Friends, then the player's city. With an `eventId`, its link goes into the chosen draft. */
export default function NewConversationScreen({ route, navigation }) {
  const eventId = route.params?.eventId;
  const { data: me } = useMe();
  const meetupLink = useMeetupLink();
  const shareMyLink = useShareProfile(me);
  const [text, setText] = useState('');
  const q = useSettledValue(text.trim());
  const city = usePlayerSearch({ q, cityId: me.city.id });
  const friends = (useFriends().data?.friends ?? []).filter(({ displayName }) =>
    foldText(displayName).includes(foldText(q)),
  );
  const others = (city.data?.pages.flatMap((page) => page.players) ?? []).filter(
    ({ id }) => id !== me.id && !friends.some((friend) => friend.id === id),
  );

  function choose({ id }) {
    if (eventId) addToDraft(id, meetupLink(eventId));
    navigation.replace('Thread', { userId: id });
  }

  return (
    <Screen
      back
      title={eventId ? words.sendMeetup : inboxWords.compose}
      header={
        <SearchField inHeader label={words.search(me.city.name)} value={text} onChange={setText} />
      }
    >
      <OfflineBar />
      <PagedList
        query={city}
        items={[...friends, ...others]}
        renderItem={({ item }) => (
          <Pressable
            role="button"
            onPress={() => choose(item)}
            style={({ pressed }) => [styles.player, pressed && styles.pressed]}
          >
            <PlayerSummary player={item} markFriend={item.isFriend} />
          </Pressable>
        )}
        empty={
          <StatusView
            icon="people-outline"
            title={q ? words.noMatch : words.nobody}
            hint={words.nobodyHint}
            actionLabel={PROFILE_WORDS.shareMine}
            onAction={shareMyLink}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  player: { flexDirection: 'row', paddingVertical: space.xs },
  pressed: { opacity: 0.6 },
});
