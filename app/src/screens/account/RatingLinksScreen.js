import { RATING_SOURCES } from '@local-chess/domain';
import AppText from '../../components/common/AppText';
import QueryView from '../../components/common/QueryView';
import Screen from '../../components/common/Screen';
import RatingLinkCard from '../../components/ratings/RatingLinkCard';
import { ratingWords as words } from '../../constants/ratingWords';
import { useMe } from '../../hooks/useAccount';
import { usePlayer } from '../../hooks/usePlayers';

export default function RatingLinksScreen() {
  const query = usePlayer(useMe().data.id);
  return (
    <Screen back scroll title={words.title}>
      <AppText tone="muted">{words.intro}</AppText>
      <QueryView query={query}>
        {({ ratings }) =>
          RATING_SOURCES.map((source) => (
            <RatingLinkCard
              key={source}
              source={source}
              link={ratings.find((link) => link.source === source)}
            />
          ))
        }
      </QueryView>
    </Screen>
  );
}
