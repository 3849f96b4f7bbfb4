import { useNavigation } from '@react-navigation/native';
import { TYPES } from '../../constants/chess';
import { PROFILE_WORDS as words } from '../../constants/playerWords';
import { useRelationship } from '../../hooks/useFriends';
import { formatStart } from '../../utils/eventTime';
import MessageButton from '../chat/MessageButton';
import AppText from '../common/AppText';
import Button from '../common/Button';
import Row from '../common/Row';
import Section from '../common/Section';
import ProfileRatings from '../ratings/ProfileRatings';
import FriendButton from './FriendButton';
import IdentityCard from './IdentityCard';
import PlayerRow from './PlayerRow';
import RequestAnswer from './RequestAnswer';

export default function PlayerDetails({ player }) {
  const navigation = useNavigation();
  const relationship = useRelationship(player);
  const { displayName, cityName, skillLevel, hostedCount, mutualEvents, mutualFriends } = player;
  const identity = { name: displayName, cityName, skillLevel, hostedCount };

  if (relationship === 'self') {
    return (
      <>
        <IdentityCard {...identity}>
          <Button
            variant="outline"
            icon="create-outline"
            label={words.edit}
            onPress={() => navigation.navigate('EditProfile')}
          />
        </IdentityCard>
        <ProfileRatings links={player.ratings} />
      </>
    );
  }

  return (
    <>
      <IdentityCard {...identity}>
        {relationship === 'incoming' ? (
          <>
            <AppText center tone="muted">
              {words.wantsFriendship(displayName)}
            </AppText>
            <RequestAnswer player={player} compact={false} />
          </>
        ) : (
          <FriendButton player={player} compact={false} />
        )}
        <MessageButton player={player} offersFriendship={false} />
      </IdentityCard>
      <ProfileRatings links={player.ratings} />
      <Section flush={mutualEvents.length > 0} icon="calendar-outline" title={words.mutualEvents}>
        {mutualEvents.length === 0 ? <AppText tone="muted">{words.noMutualEvents}</AppText> : null}
        {mutualEvents.map((event) => (
          <Row
            key={event.id}
            icon={TYPES[event.type].icon}
            tone={event.state === 'ended' ? 'muted' : TYPES[event.type].tone}
            label={event.title}
            hint={`${formatStart(event)} · ${event.place.name}`}
            onPress={() => navigation.push('Event', { id: event.id })}
          />
        ))}
      </Section>
      {mutualFriends.length > 0 ? (
        <Section icon="people-outline" title={words.mutualFriends}>
          {mutualFriends.map((friend) => (
            <PlayerRow key={friend.id} player={friend} markFriend={false} />
          ))}
        </Section>
      ) : null}
    </>
  );
}
