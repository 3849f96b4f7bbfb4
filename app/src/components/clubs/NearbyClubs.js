import { useState } from 'react';
import { clubWords as words } from '../../constants/clubWords';
import Button from '../common/Button';
import Section from '../common/Section';
import ClubRow from './ClubRow';

// More would push today's meetups off the first screen.
const SHOWN_AT_FIRST = 2;

export default function NearbyClubs({ clubs }) {
  const [showsAll, setShowsAll] = useState(false);
  const shown = showsAll ? clubs : clubs.slice(0, SHOWN_AT_FIRST);
  return (
    <Section flush title={words.nearby}>
      {shown.map((club) => (
        <ClubRow key={club.id} club={club} numberOfLines={1} />
      ))}
      {shown.length < clubs.length ? (
        <Button
          variant="text"
          label={words.showAll(clubs.length)}
          onPress={() => setShowsAll(true)}
        />
      ) : null}
    </Section>
  );
}
