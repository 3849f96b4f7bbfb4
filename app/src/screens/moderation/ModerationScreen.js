import { useState } from 'react';
import QueryView from '../../components/common/QueryView';
import Screen from '../../components/common/Screen';
import SegmentTabs from '../../components/common/SegmentTabs';
import StatusView from '../../components/common/StatusView';
import { QUEUE_LISTS } from '../../components/moderation/queueLists';
import OfflineNotice from '../../components/players/OfflineNotice';
import { moderationWords as words } from '../../constants/moderationWords';
import { useMe } from '../../hooks/useAccount';
import { useModerationQueue } from '../../hooks/useModeration';

function Queue() {
  const query = useModerationQueue();
  const [list, setList] = useState('clubs');
  const tabs = Object.keys(QUEUE_LISTS).map((value) => ({
    value,
    label: words.tabs[value],
    badge: value === 'log' ? 0 : query.data?.[value].length,
  }));

  function show(next) {
    setList(next);
    query.refetch();
  }

  return (
    <Screen
      back
      scroll
      title={words.title}
      header={<SegmentTabs label={words.title} options={tabs} value={list} onChange={show} />}
    >
      <OfflineNotice />
      <QueryView query={query}>
        {(queue) =>
          queue[list].length > 0 ? (
            queue[list].map(QUEUE_LISTS[list])
          ) : (
            <StatusView
              icon="checkmark-done-outline"
              title={words.empty[list]}
              hint={words.emptyHint}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}

export default function ModerationScreen() {
  if (useMe().data?.role === 'moderator') return <Queue />;
  return (
    <Screen back title={words.title}>
      <StatusView icon="lock-closed-outline" title={words.moderatorsOnly} />
    </Screen>
  );
}
