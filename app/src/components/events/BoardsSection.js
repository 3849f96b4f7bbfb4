import { setsNeeded } from '@local-chess/domain';
import { eventWords } from '../../constants/eventWords';
import Banner from '../common/Banner';
import Section from '../common/Section';

const words = eventWords.boards;

function verdict({ goingCount, venueHasBoards, boards: { sets } }) {
  if (venueHasBoards) return { tone: 'success', title: words.atVenue };
  if (goingCount === 0) return { tone: 'info', title: words.nobodyYet };
  const needed = setsNeeded({ goingCount, sets, venueHasBoards });
  return {
    tone: needed > 0 ? 'warning' : 'success',
    title: words.supplies({ goingCount, sets, needed }),
  };
}

export default function BoardsSection({ event }) {
  return (
    <Section icon="grid-outline" title={words.title}>
      <Banner {...verdict(event)} message={words.clocks(event.boards.clocks)} />
    </Section>
  );
}
