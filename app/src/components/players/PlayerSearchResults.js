import { useState } from 'react';
import { ScrollView } from 'react-native';
import { SKILL_OPTIONS } from '../../constants/chess';
import { PLAYERS_WORDS as words, PROFILE_WORDS } from '../../constants/playerWords';
import { usePlayerSearch } from '../../hooks/usePlayers';
import { useSettledValue } from '../../hooks/useSettledValue';
import { useShareProfile } from '../../hooks/useShareLink';
import ChoiceChips from '../common/ChoiceChips';
import PagedList from '../common/PagedList';
import StatusView from '../common/StatusView';
import FriendButton from './FriendButton';
import PlayerCard from './PlayerCard';

const SKILL_FILTERS = [{ value: null, label: words.anyLevel }, ...SKILL_OPTIONS];

export default function PlayerSearchResults({ me, text }) {
  const [skill, setSkill] = useState(null);
  const q = useSettledValue(text.trim());
  const query = usePlayerSearch({ q, skill, cityId: me.city.id });
  const shareMyLink = useShareProfile(me);
  const isNarrowed = Boolean(q || skill);

  return (
    <PagedList
      query={query}
      field="players"
      keyboardDismissMode="on-drag"
      header={
        <ScrollView
          horizontal
          keyboardShouldPersistTaps="handled"
          showsHorizontalScrollIndicator={false}
        >
          <ChoiceChips options={SKILL_FILTERS} value={skill} onChange={setSkill} clearable />
        </ScrollView>
      }
      renderItem={({ item }) => <PlayerCard player={item} right={<FriendButton player={item} />} />}
      empty={
        <StatusView
          icon="search-outline"
          title={isNarrowed ? words.noMatches : words.firstInCity(me.city.name)}
          hint={isNarrowed ? words.noMatchesHint : words.firstInCityHint}
          actionLabel={PROFILE_WORDS.shareMine}
          onAction={shareMyLink}
        />
      }
    />
  );
}
