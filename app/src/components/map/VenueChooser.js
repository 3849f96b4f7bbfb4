import { isUnderWay } from '@local-chess/domain';
import { SPEEDS, skillRangeLabel, TYPES } from '../../constants/chess';
import { mapWords } from '../../constants/mapWords';
import { formatStart } from '../../utils/eventTime';
import Row from '../common/Row';
import Sheet from '../common/Sheet';

const summary = (pin, now) =>
  [
    isUnderWay(pin, now) ? mapWords.onNow : formatStart(pin, now),
    SPEEDS[pin.timeControl].label,
    skillRangeLabel(pin),
    pin.hasFriends && mapWords.friendsGoing,
  ]
    .filter(Boolean)
    .join(' · ');

/** The events that share one spot on the map. */
export default function VenueChooser({ pins, now, onChoose, onClose }) {
  return (
    <Sheet flush title={mapWords.venue(pins.length, pins[0].placeName)} onClose={onClose}>
      {pins.map((pin) => (
        <Row
          key={pin.id}
          icon={TYPES[pin.type].icon}
          tone={TYPES[pin.type].tone}
          label={pin.title}
          hint={pin.startAt ? summary(pin, now) : TYPES.club.label}
          onPress={() => onChoose(pin)}
        />
      ))}
    </Sheet>
  );
}
