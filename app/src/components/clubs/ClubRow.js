import { useNavigation } from '@react-navigation/native';
import { BAND_LABELS, TYPES } from '../../constants/chess';
import { VERIFICATIONS } from '../../constants/clubWords';
import Row from '../common/Row';

export default function ClubRow({ club }) {
  const navigation = useNavigation();
  const facts = [
    VERIFICATIONS[club.verification].label,
    club.place.name,
    BAND_LABELS[club.distanceBand],
  ];
  return (
    <Row
      icon={TYPES.club.icon}
      tone={TYPES.club.tone}
      label={club.name}
      hint={facts.filter(Boolean).join(' · ')}
      onPress={() => navigation.navigate('Club', { id: club.id })}
    />
  );
}
