import { useController } from 'react-hook-form';
import { formWords as words } from '../../constants/hostingWords';
import { useMe } from '../../hooks/useAccount';
import { useFilters } from '../../stores/filters';
import Banner from '../common/Banner';
import Section from '../common/Section';
import SegmentTabs from '../common/SegmentTabs';
import PinFields from './PinFields';
import VenueField from './VenueField';

const MODES = [
  { value: 'search', label: words.searchMode },
  { value: 'pin', label: words.pinMode },
];

export default function WhereSection({ form }) {
  const { data: me } = useMe();
  const lookingAt = useFilters((state) => state.lookingAt);
  // A traveller posts in the city on their map. The device's position never starts a pin.
  const city = lookingAt && !lookingAt.isDevice ? lookingAt : me.city;
  const { field: mode } = useController({ control: form.control, name: 'placeMode' });

  function switchTo(value) {
    mode.onChange(value);
    form.clearErrors(['venue', 'coordinates', 'placeName', 'address']);
  }

  function dropPin(name) {
    if (name) form.setValue('placeName', name);
    switchTo('pin');
  }

  return (
    <Section title={words.where} icon="location-outline">
      <SegmentTabs label={words.placeMode} options={MODES} value={mode.value} onChange={switchTo} />
      {mode.value === 'search' ? (
        <VenueField control={form.control} city={city} onDropPin={dropPin} />
      ) : (
        <PinFields control={form.control} center={form.getValues('venue') ?? city} />
      )}
      <Banner icon="eye-outline" message={words.publicVenue} />
    </Section>
  );
}
