import { clubFormWords as words } from '../../constants/clubWords';
import { useClub } from '../../hooks/useClubs';
import QueryView from '../common/QueryView';
import Screen from '../common/Screen';
import StatusView from '../common/StatusView';

/** Draws `children(club)` for an organiser of the club, and otherwise a screen that says why not. */
export default function OrganisedClub({ id, title, children }) {
  const query = useClub(id);
  if (query.data?.isOrganiser) return children(query.data);
  return (
    <Screen back title={title}>
      <QueryView query={query}>
        {() => <StatusView icon="lock-closed-outline" title={words.organisersOnly} />}
      </QueryView>
    </Screen>
  );
}
