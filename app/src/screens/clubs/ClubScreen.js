import ClubContact from '../../components/clubs/ClubContact';
import ClubDates from '../../components/clubs/ClubDates';
import ClubHours from '../../components/clubs/ClubHours';
import ClubSummary from '../../components/clubs/ClubSummary';
import ClubVenue from '../../components/clubs/ClubVenue';
import ClubVisitorRows from '../../components/clubs/ClubVisitorRows';
import QueryView from '../../components/common/QueryView';
import Screen from '../../components/common/Screen';
import StatusView from '../../components/common/StatusView';
import OfflineBar from '../../components/places/OfflineBar';
import { clubWords as words } from '../../constants/clubWords';
import { useClub } from '../../hooks/useClubs';

export default function ClubScreen({ route }) {
  const query = useClub(route.params.id);
  const gone = <StatusView icon="eye-off-outline" title={words.gone} hint={words.goneHint} />;
  return (
    <Screen back scroll title={words.title} header={<OfflineBar updatedAt={query.dataUpdatedAt} />}>
      <QueryView query={query} notFound={gone}>
        {(club) => (
          <>
            <ClubSummary club={club} />
            <ClubDates
              icon="repeat"
              title={words.sessions}
              events={club.sessions}
              emptyText={words.noSessions}
            />
            <ClubDates
              icon="trophy-outline"
              title={words.tournaments}
              events={club.tournaments}
              emptyText={words.noTournaments}
            />
            <ClubHours hours={club.hours} />
            <ClubContact club={club} />
            <ClubVenue place={club.place} />
            {club.isOrganiser ? null : <ClubVisitorRows club={club} />}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
