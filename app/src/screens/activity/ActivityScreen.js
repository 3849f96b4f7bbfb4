import NoticeCard from '../../components/activity/NoticeCard';
import IconButton from '../../components/common/IconButton';
import PagedList from '../../components/common/PagedList';
import Screen from '../../components/common/Screen';
import StatusView from '../../components/common/StatusView';
import OfflineBar from '../../components/places/OfflineBar';
import { activityWords as words } from '../../constants/activityWords';
import { useActivity, useReadOnSight } from '../../hooks/useActivity';
import { destinationOf, tapDataOf } from '../../utils/notices';

export default function ActivityScreen({ navigation }) {
  const activity = useActivity();
  const isNew = useReadOnSight(activity);

  function renderNotice({ item }) {
    const destination = destinationOf(tapDataOf(item));
    const open = destination ? () => navigation.navigate(...destination) : undefined;
    return <NoticeCard notice={item} isNew={isNew(item)} onPress={open} />;
  }

  return (
    <Screen
      back
      title={words.title}
      actions={
        <IconButton
          icon="options-outline"
          label={words.settings}
          onPress={() => navigation.navigate('NotificationSettings')}
        />
      }
    >
      <OfflineBar updatedAt={activity.dataUpdatedAt} />
      <PagedList
        query={activity}
        field="notifications"
        renderItem={renderNotice}
        empty={
          <StatusView
            icon="notifications-outline"
            title={words.emptyTitle}
            hint={words.emptyHint}
          />
        }
      />
    </Screen>
  );
}
