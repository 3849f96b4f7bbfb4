import { RATING_SOURCES } from '@local-chess/domain';
import { RATING_SITES, ratingWords as words } from '../../constants/ratingWords';
import Section from '../common/Section';
import RatingValues from './RatingValues';

const headingOf = ({ source, handle, isPrivate }) =>
  [RATING_SITES[source].name, handle, isPrivate && words.private].filter(Boolean).join(' · ');

/** With no links it draws nothing, so that a private link looks the same as none. */
export default function ProfileRatings({ links }) {
  if (!links?.length) return null;
  const ordered = RATING_SOURCES.flatMap((name) => links.filter(({ source }) => source === name));
  return (
    <Section icon="stats-chart-outline" title={words.ratings}>
      {ordered.map((link) => (
        <RatingValues key={link.source} heading={headingOf(link)} link={link} />
      ))}
    </Section>
  );
}
