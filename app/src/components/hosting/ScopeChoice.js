import { formWords as words } from '../../constants/hostingWords';
import FormChoice from './FormChoice';

/** One date of a series, or it and the later ones. With no later dates there is no choice. */
export default function ScopeChoice({ control, event, label }) {
  if (!event.series?.laterCount) return null;
  return (
    <FormChoice
      control={control}
      name="scope"
      label={label}
      options={[
        { value: 'one', label: words.scopeOne },
        { value: 'following', label: words.scopeFollowing(event.series.laterCount) },
      ]}
    />
  );
}
