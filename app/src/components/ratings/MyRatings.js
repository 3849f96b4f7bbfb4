import { useNavigation } from '@react-navigation/native';
import { ratingWords as words } from '../../constants/ratingWords';
import { usePlayer } from '../../hooks/usePlayers';
import Card from '../common/Card';
import Row from '../common/Row';
import ProfileRatings from './ProfileRatings';

export default function MyRatings({ myId }) {
  const navigation = useNavigation();
  const { data: profile } = usePlayer(myId);
  return (
    <>
      <ProfileRatings links={profile?.ratings} />
      <Card flush>
        <Row
          icon="link-outline"
          label={words.title}
          hint={words.rowHint}
          onPress={() => navigation.navigate('RatingLinks')}
        />
      </Card>
    </>
  );
}
