import { useState } from 'react';
import { useController } from 'react-hook-form';
import { formWords as words } from '../../constants/hostingWords';
import Button from '../common/Button';
import FieldNote from '../common/FieldNote';
import SearchField from '../search/SearchField';
import VenueRow from './VenueRow';
import VenueSuggestions from './VenueSuggestions';

/** A search for a venue, which folds into the chosen one. */
export default function VenueField({ control, city, onDropPin }) {
  const [text, setText] = useState('');
  const {
    field: { ref, value: venue, onChange },
    fieldState: { error },
  } = useController({ control, name: 'venue' });

  if (venue) {
    return (
      <>
        <VenueRow venue={venue} icon="checkmark" tone="success" />
        <Button compact variant="tinted" label={words.changePlace} onPress={() => onChange(null)} />
        <FieldNote error={error?.message} />
      </>
    );
  }
  return (
    <>
      <SearchField
        ref={ref}
        label={words.searchLabel}
        placeholder={words.searchExample}
        value={text}
        onChange={setText}
        error={error?.message}
      />
      <VenueSuggestions
        text={text}
        city={city}
        onChoose={onChange}
        onDropPin={() => onDropPin(text.trim())}
      />
    </>
  );
}
