import { MAX_INVITES_AT_ONCE } from '@local-chess/domain';
import { useState } from 'react';
import AppText from '../../components/common/AppText';
import Banner from '../../components/common/Banner';
import Button from '../../components/common/Button';
import PagedList from '../../components/common/PagedList';
import QueryView from '../../components/common/QueryView';
import Screen from '../../components/common/Screen';
import StatusView from '../../components/common/StatusView';
import InviteeRow from '../../components/players/InviteeRow';
import OfflineNotice from '../../components/players/OfflineNotice';
import { INVITE_WORDS as words, PLAYERS_WORDS } from '../../constants/playerWords';
import { useEvent } from '../../hooks/useEvent';
import { useFriends } from '../../hooks/useFriends';
import { useInvite, useInvitedIds } from '../../hooks/useInvitations';
import { useOnline } from '../../hooks/useOnline';
import { useShareLink } from '../../hooks/useShareLink';
import { toast } from '../../stores/overlays';

function statusOf({ id }, event, invitedIds = []) {
  if (event.host?.id === id) return words.hosting;
  if (event.attendees?.some((attendee) => attendee.id === id)) return words.going;
  return invitedIds.includes(id) ? words.invited : null;
}

export default function InviteScreen({ route, navigation }) {
  const { eventId } = route.params;
  const eventQuery = useEvent(eventId);
  const friendsQuery = useFriends();
  const { data: invitedIds } = useInvitedIds(eventId);
  const invite = useInvite(eventId);
  const share = useShareLink();
  const isOnline = useOnline();
  const [chosen, setChosen] = useState([]);
  const friends = friendsQuery.data?.friends ?? [];

  function toggle(id) {
    if (chosen.includes(id)) setChosen(chosen.filter((kept) => kept !== id));
    else if (chosen.length < MAX_INVITES_AT_ONCE) setChosen([...chosen, id]);
    else toast(words.tooMany);
  }

  function send() {
    invite.mutate(chosen, {
      onSuccess() {
        toast(words.sent(chosen.length));
        navigation.goBack();
      },
    });
  }

  const footer = (
    <>
      <OfflineNotice />
      <Banner tone="error" message={invite.error?.message} />
      <Button
        icon="paper-plane-outline"
        label={words.send(chosen.length)}
        busy={invite.isPending}
        disabled={chosen.length === 0 || !isOnline}
        onPress={send}
      />
    </>
  );

  return (
    <Screen back title={words.title} footer={friends.length > 0 ? footer : null}>
      <QueryView query={eventQuery}>
        {(event) => (
          <PagedList
            query={friendsQuery}
            items={friends}
            header={
              friends.length > 0 ? <AppText tone="muted">{words.hint(event.title)}</AppText> : null
            }
            renderItem={({ item }) => (
              <InviteeRow
                player={item}
                status={statusOf(item, event, invitedIds)}
                isChosen={chosen.includes(item.id)}
                onToggle={() => toggle(item.id)}
              />
            )}
            empty={
              <StatusView
                icon="people-outline"
                title={PLAYERS_WORDS.noFriends}
                hint={words.noFriendsHint}
                actionLabel={words.shareInstead}
                onAction={() => share(event.title, `/e/${event.id}`)}
              />
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}
