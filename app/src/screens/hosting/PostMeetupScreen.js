import MeetupForm from '../../components/hosting/MeetupForm';
import SourceEvent from '../../components/hosting/SourceEvent';
import { formWords as words } from '../../constants/hostingWords';
import { usePostMeetup } from '../../hooks/useHosting';
import { toast } from '../../stores/overlays';
import { blankValues, valuesOfCopy } from '../../utils/meetupValues';

export default function PostMeetupScreen({ navigation, route }) {
  const copyOf = route.params?.copyOf;
  const posting = usePostMeetup();

  const shared = {
    title: words.postTitle,
    save: async ({ values, beginAttempt }) =>
      posting.mutateAsync({ values, ...(await beginAttempt()) }),
    onSaved({ id }) {
      toast(words.posted);
      if (navigation.isFocused()) navigation.replace('Event', { id });
    },
  };

  if (!copyOf) {
    return <MeetupForm {...shared} draftName="new" initialValues={() => blankValues(Date.now())} />;
  }
  return (
    <SourceEvent id={copyOf} title={words.postTitle}>
      {(event) => (
        <MeetupForm
          {...shared}
          draftName={`copy:${event.id}`}
          initialValues={() => valuesOfCopy(event, Date.now())}
        />
      )}
    </SourceEvent>
  );
}
