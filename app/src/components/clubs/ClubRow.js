import { useNavigation } from '@react-navigation/native';
import { BAND_LABELS, TYPES } from '../../constants/chess';
import { VERIFICATIONS } from '../../constants/clubWords';
import Row from '../common/Row';

export default function ClubRow({ club, numberOfLines }) {
  const navigation = useNavigation();
  const facts = [
    VERIFICATIONS[club.verification].label,
    BAND_LABELS[club.distanceBand],
    club.place.name,
  ];
  return (
    <Row
      icon={TYPES.club.icon}
      tone={TYPES.club.tone}
      label={club.name}
      hint={facts.filter(Boolean).join(' · ')}
      numberOfLines={numberOfLines}
      onPress={() => navigation.navigate('Club', { id: club.id })}
    />
  );
}
