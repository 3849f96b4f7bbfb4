import { useNavigation } from '@react-navigation/native';
import { TYPES } from '../../constants/chess';
import { clubWords } from '../../constants/clubWords';
import { moderationWords } from '../../constants/moderationWords';
import Card from '../common/Card';
import Row from '../common/Row';

/** The way in for organisers and for moderators. */
export default function RoleRows({ me }) {
  const navigation = useNavigation();
  return (
    <Card flush>
      <Row
        icon={TYPES.club.icon}
        label={clubWords.mine}
        hint={clubWords.mineHint}
        onPress={() => navigation.navigate('MyClubs')}
      />
      {me.role === 'moderator' ? (
        <Row
          icon="shield-checkmark-outline"
          label={moderationWords.title}
          hint={moderationWords.hint}
          onPress={() => navigation.navigate('Moderation')}
        />
      ) : null}
    </Card>
  );
}
