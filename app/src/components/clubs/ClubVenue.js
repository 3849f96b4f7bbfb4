import { eventWords } from '../../constants/eventWords';
import AppText from '../common/AppText';
import Section from '../common/Section';
import VenueMap from '../map/VenueMap';

export default function ClubVenue({ place }) {
  return (
    <Section icon="location-outline" title={eventWords.detail.where}>
      <AppText selectable>{[place.name, place.address || place.cityName].join(', ')}</AppText>
      <VenueMap key={place.id} place={place} />
    </Section>
  );
}
