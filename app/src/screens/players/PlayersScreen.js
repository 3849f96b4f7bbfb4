import { useState } from 'react';
import { StyleSheet } from 'react-native';
import IconButton from '../../components/common/IconButton';
import Screen from '../../components/common/Screen';
import SegmentTabs from '../../components/common/SegmentTabs';
import FriendList from '../../components/players/FriendList';
import OfflineNotice from '../../components/players/OfflineNotice';
import PlayerSearchResults from '../../components/players/PlayerSearchResults';
import RequestList from '../../components/players/RequestList';
import SearchField from '../../components/search/SearchField';
import { PLAYERS_WORDS as words, PROFILE_WORDS } from '../../constants/playerWords';
import { useMe } from '../../hooks/useAccount';
import { useFriends } from '../../hooks/useFriends';
import { useShareProfile } from '../../hooks/useShareLink';
import { space } from '../../theme';

export default function PlayersScreen() {
  const { data: me } = useMe();
  const { data: lists } = useFriends();
  const shareMyLink = useShareProfile(me);
  const [tab, setTab] = useState('friends');
  const [text, setText] = useState('');
  const showSearch = () => setTab('find');

  function type(typed) {
    setText(typed);
    showSearch();
  }

  const header = (
    <>
      <SearchField
        inHeader
        label={words.searchIn(me.city.name)}
        value={text}
        onChange={type}
        onFocus={showSearch}
      />
      <SegmentTabs
        label={words.title}
        value={tab}
        onChange={setTab}
        options={[
          { value: 'friends', label: words.friendsTab, count: lists?.friends.length },
          { value: 'requests', label: words.requestsTab, badge: lists?.incoming.length },
          { value: 'find', label: words.findTab },
        ]}
      />
    </>
  );

  return (
    <Screen
      title={words.title}
      header={header}
      actions={
        <IconButton icon="share-outline" label={PROFILE_WORDS.shareMine} onPress={shareMyLink} />
      }
    >
      <OfflineNotice style={styles.notice} />
      {tab === 'friends' ? <FriendList onSearch={showSearch} /> : null}
      {tab === 'requests' ? <RequestList onSearch={showSearch} /> : null}
      {tab === 'find' ? <PlayerSearchResults me={me} text={text} /> : null}
    </Screen>
  );
}

const styles = StyleSheet.create({
  notice: { margin: space.lg, marginBottom: 0 },
});
