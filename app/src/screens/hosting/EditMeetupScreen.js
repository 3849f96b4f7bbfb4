import { isOpenState } from '@local-chess/domain';
import Screen from '../../components/common/Screen';
import StatusView from '../../components/common/StatusView';
import MeetupForm from '../../components/hosting/MeetupForm';
import SourceEvent from '../../components/hosting/SourceEvent';
import { formWords as words } from '../../constants/hostingWords';
import { useEditEvent } from '../../hooks/useHosting';
import { toast } from '../../stores/overlays';
import { valuesOfEvent } from '../../utils/meetupValues';

export default function EditMeetupScreen({ navigation, route }) {
  const { id } = route.params;
  const editing = useEditEvent(id);
  const showEvent = () => navigation.popTo('Event', { id });

  function onSaved() {
    toast(words.saved);
    if (navigation.isFocused()) showEvent();
  }

  return (
    <SourceEvent id={id} title={words.editTitle}>
      {(event) =>
        event.isHost && isOpenState(event.state) ? (
          <MeetupForm
            title={words.editTitle}
            event={event}
            draftName={`edit:${id}`}
            initialValues={() => valuesOfEvent(event, Date.now())}
            save={editing.mutateAsync}
            onSaved={onSaved}
          />
        ) : (
          <Screen back title={words.editTitle}>
            <StatusView
              icon="lock-closed-outline"
              title={event.isHost ? words.closed : words.notHost}
              actionLabel={words.openEvent}
              onAction={showEvent}
            />
          </Screen>
        )
      }
    </SourceEvent>
  );
}
