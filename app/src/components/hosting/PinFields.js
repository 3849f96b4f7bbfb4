import { useMemo } from 'react';
import { useController } from 'react-hook-form';
import { fieldLabels as labels, formWords as words } from '../../constants/hostingWords';
import { formatCoordinates, parseCoordinates } from '../../utils/coordinates';
import FormField from '../common/FormField';
import TextField from '../common/TextField';
import PinPicker from '../map/PinPicker';

/** The host's own pin. The text is the one source of its position: the map writes into it. */
export default function PinFields({ control, center }) {
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name: 'coordinates' });
  const pin = useMemo(() => parseCoordinates(value), [value]);
  const written = pin && formatCoordinates(pin);
  const readBack = written && written !== value ? words.pinAt(written) : null;

  return (
    <>
      <PinPicker
        center={center}
        value={pin}
        onChange={(position) => onChange(formatCoordinates(position))}
      />
      <TextField
        ref={ref}
        label={labels.coordinates}
        placeholder={words.coordinatesExample}
        autoCapitalize="none"
        autoCorrect={false}
        value={value}
        onChangeText={onChange}
        hint={readBack ?? words.pinHint}
        error={error?.message}
      />
      <FormField
        control={control}
        name="placeName"
        label={labels.placeName}
        autoCapitalize="words"
      />
      <FormField control={control} name="address" label={labels.address} autoCapitalize="words" />
    </>
  );
}
