import { useNavigation } from '@react-navigation/native';
import { activityWords } from '../../constants/activityWords';
import { useUnreadCount } from '../../hooks/useActivity';
import IconButton from '../common/IconButton';

export default function ActivityButton(props) {
  const navigation = useNavigation();
  return (
    <IconButton
      icon="notifications-outline"
      label={activityWords.title}
      badge={useUnreadCount()}
      onPress={() => navigation.navigate('Activity')}
      {...props}
    />
  );
}
