import { clubFormWords, clubWords } from '../../constants/clubWords';
import { useOnline } from '../../hooks/useOnline';
import Banner from '../common/Banner';

/** Says that the clubs failed to load, so that their absence is not taken for a town with none. */
export default function ClubsFault({ query, style }) {
  const isOnline = useOnline();
  if (!query.isError || !isOnline) return null;
  return (
    <Banner
      tone="error"
      message={clubWords.nearbyFailed}
      actionLabel={clubFormWords.retry}
      onAction={() => query.refetch()}
      style={style}
    />
  );
}
