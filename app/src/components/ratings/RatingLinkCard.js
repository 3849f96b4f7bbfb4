import { useState } from 'react';
import { RATING_SITES, ratingWords as words } from '../../constants/ratingWords';
import { useRatingLink } from '../../hooks/useRatingLink';
import Banner from '../common/Banner';
import Button from '../common/Button';
import IconButton from '../common/IconButton';
import Section from '../common/Section';
import SwitchRow from '../common/SwitchRow';
import RatingLinkForm from './RatingLinkForm';
import RatingValues from './RatingValues';

export default function RatingLinkCard({ source, link }) {
  const { name } = RATING_SITES[source];
  const [isEditing, setIsEditing] = useState(false);
  const { mutate: save, isPending, variables: saving, error } = useRatingLink(source);

  if (!link || isEditing) {
    return (
      <Section title={name}>
        <RatingLinkForm source={source} link={link} onDone={() => setIsEditing(false)} />
      </Section>
    );
  }

  const edit = (
    <IconButton icon="create-outline" label={words.edit(name)} onPress={() => setIsEditing(true)} />
  );
  return (
    <Section title={name} right={edit}>
      <RatingValues heading={link.handle} link={link} />
      <SwitchRow
        bare
        label={words.keepPrivate(name)}
        hint={words.privateHint}
        value={link.isPrivate}
        disabled={isPending}
        onChange={(isPrivate) => save({ handle: link.handle, isPrivate })}
      />
      <Banner tone="error" message={error?.message} />
      <Button
        compact
        variant="neutral"
        label={words.unlink(name)}
        busy={isPending && saving === null}
        onPress={() => save(null)}
      />
    </Section>
  );
}
