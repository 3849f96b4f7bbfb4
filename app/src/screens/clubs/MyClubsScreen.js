import ClubRow from '../../components/clubs/ClubRow';
import Button from '../../components/common/Button';
import Card from '../../components/common/Card';
import QueryView from '../../components/common/QueryView';
import Screen from '../../components/common/Screen';
import StatusView from '../../components/common/StatusView';
import { TYPES } from '../../constants/chess';
import { clubWords as words } from '../../constants/clubWords';
import { useMyClubs } from '../../hooks/useClubs';

export default function MyClubsScreen({ navigation }) {
  const query = useMyClubs();
  const footer = (
    <Button icon="add" label={words.submit} onPress={() => navigation.navigate('EditClub')} />
  );
  return (
    <Screen back scroll title={words.mine} footer={footer}>
      <QueryView query={query}>
        {(clubs) =>
          clubs.length > 0 ? (
            <Card flush>
              {clubs.map((club) => (
                <ClubRow key={club.id} club={club} />
              ))}
            </Card>
          ) : (
            <StatusView icon={TYPES.club.icon} title={words.noneMine} hint={words.noneMineHint} />
          )
        }
      </QueryView>
    </Screen>
  );
}
