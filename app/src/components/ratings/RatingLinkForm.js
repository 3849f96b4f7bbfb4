import { zodResolver } from '@hookform/resolvers/zod';
import { fideRatings, ratingLinks } from '@local-chess/domain';
import { useController, useForm } from 'react-hook-form';
import { SPEEDS } from '../../constants/chess';
import { RATING_SITES, ratingWords as words } from '../../constants/ratingWords';
import { useRatingLink } from '../../hooks/useRatingLink';
import { useSubmit } from '../../hooks/useSubmit';
import Banner from '../common/Banner';
import Button from '../common/Button';
import FormField from '../common/FormField';
import SwitchRow from '../common/SwitchRow';

const FIDE_SPEEDS = Object.keys(fideRatings.shape);

const typedNumbers = (typed) =>
  Object.fromEntries(
    Object.entries(typed)
      .filter(([, text]) => String(text).trim() !== '')
      .map(([speed, text]) => [speed, Number(text)]),
  );

/** Makes a link, or edits `link`. Privacy is chosen here too, so nothing is public in between. */
export default function RatingLinkForm({ source, link, onDone }) {
  const site = RATING_SITES[source];
  const speeds = site.isSelfDeclared ? FIDE_SPEEDS : [];
  const { mutateAsync: save } = useRatingLink(source);
  const resolve = zodResolver(ratingLinks[source]);
  const form = useForm({
    resolver: (values, ...rest) =>
      resolve({ ...values, ratings: typedNumbers(values.ratings) }, ...rest),
    defaultValues: {
      handle: link?.handle ?? '',
      isPrivate: link?.isPrivate ?? false,
      ratings: Object.fromEntries(speeds.map((speed) => [speed, link?.ratings[speed] ?? ''])),
    },
  });
  const { field: privacy } = useController({ control: form.control, name: 'isPrivate' });
  const { submit, problem, isBusy } = useSubmit(form, (values) => save(values).then(onDone));

  return (
    <>
      {site.isSelfDeclared ? <Banner tone="warning" message={words.fideWarning} /> : null}
      <FormField
        control={form.control}
        name="handle"
        label={site.handle}
        hint={site.isSelfDeclared ? undefined : words.usernameHint}
        inputMode={site.isSelfDeclared ? 'numeric' : 'text'}
        autoCapitalize="none"
        autoCorrect={false}
        onSubmitEditing={submit}
      />
      {speeds.map((speed) => (
        <FormField
          key={speed}
          control={form.control}
          name={`ratings.${speed}`}
          label={words.fideRating(SPEEDS[speed].label)}
          inputMode="numeric"
          onSubmitEditing={submit}
        />
      ))}
      <SwitchRow
        bare
        label={words.keepPrivate(site.name)}
        hint={words.privateHint}
        value={privacy.value}
        onChange={privacy.onChange}
      />
      <Banner tone="error" message={problem} />
      <Button label={link ? words.save : words.link(site.name)} busy={isBusy} onPress={submit} />
      {link ? <Button variant="text" label={words.cancel} onPress={onDone} /> : null}
    </>
  );
}
