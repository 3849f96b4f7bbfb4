import { useNavigation } from '@react-navigation/native';
import { TYPES } from '../../constants/chess';
import { clubWords as words } from '../../constants/clubWords';
import Card from '../common/Card';
import Row from '../common/Row';

/** Leads from a session or a tournament to its club. */
export default function ClubLink({ clubId }) {
  const navigation = useNavigation();
  return (
    <Card flush>
      <Row
        icon={TYPES.club.icon}
        tone={TYPES.club.tone}
        label={words.openClub}
        hint={words.openClubHint}
        onPress={() => navigation.navigate('Club', { id: clubId })}
      />
    </Card>
  );
}
