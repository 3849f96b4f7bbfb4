import { useNavigation } from '@react-navigation/native';
import { eventWords } from '../../constants/eventWords';
import Card from '../common/Card';
import Row from '../common/Row';

const words = eventWords.detail;

/** Leads on from a date of a weekly meetup, which matters most when this one is full or off. */
export default function NextDateLink({ id }) {
  const navigation = useNavigation();
  return (
    <Card flush>
      <Row
        icon="repeat"
        label={words.nextDate}
        hint={words.nextDateHint}
        onPress={() => navigation.push('Event', { id })}
      />
    </Card>
  );
}
