import OrganisedClub from '../../components/clubs/OrganisedClub';
import MeetupForm from '../../components/hosting/MeetupForm';
import { clubWords as words } from '../../constants/clubWords';
import { usePostMeetup } from '../../hooks/useHosting';
import { toast } from '../../stores/overlays';
import { blankValues } from '../../utils/meetupValues';

export default function PostTournamentScreen({ navigation, route }) {
  const clubId = route.params.id;
  const posting = usePostMeetup();

  const save = async ({ values, beginAttempt }) =>
    posting.mutateAsync({ values, clubId, ...(await beginAttempt()) });

  function showPosted({ id }) {
    toast(words.tournamentPosted);
    if (navigation.isFocused()) navigation.replace('Event', { id });
  }

  return (
    <OrganisedClub id={clubId} title={words.postTournament}>
      {({ place }) => (
        <MeetupForm
          type="tournament"
          title={words.postTournament}
          draftName={`tournament:${clubId}`}
          initialValues={() => ({ ...blankValues(Date.now()), venue: place })}
          save={save}
          onSaved={showPosted}
        />
      )}
    </OrganisedClub>
  );
}
