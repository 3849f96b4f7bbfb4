import { View } from 'react-native';
import { eventWords } from '../../constants/eventWords';
import AppText from '../common/AppText';
import Button from '../common/Button';
import Section from '../common/Section';
import VenueMap from '../map/VenueMap';

const words = eventWords.detail;

export default function VenueSection({ place, onDirections }) {
  return (
    <Section icon="location-outline" title={words.where}>
      <View>
        <AppText selectable variant="strong">
          {place.name}
        </AppText>
        <AppText selectable variant="small" tone="muted">
          {place.address || place.cityName}
        </AppText>
      </View>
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
