import { eventWords } from '../../constants/eventWords';
import Button from '../common/Button';
import Section from '../common/Section';
import VenueMap from '../map/VenueMap';

const words = eventWords.detail;

export default function VenueSection({ place, onDirections }) {
  return (
    <Section icon="map-outline" title={words.gettingThere}>
      <VenueMap key={`${place.lat},${place.lng}`} place={place} />
      <Button
        compact
        variant="tinted"
        icon="navigate-outline"
        label={words.directions}
        onPress={onDirections}
      />
    </Section>
  );
}
