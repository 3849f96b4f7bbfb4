import AppText from '../common/AppText';
import PagedList from '../common/PagedList';

/** Lists of players under headings. A group is `{title, note, players, draw}`; empty ones vanish. */
export default function PlayerGroups({ query, groups, ...rest }) {
  const rows = groups.flatMap(({ title, note, players = [], draw }) =>
    players.length === 0
      ? []
      : [
          { id: title, title, note },
          ...players.map((player) => ({ id: `${title} ${player.id}`, player, draw })),
        ],
  );

  function drawRow({ item: { title, note, player, draw } }) {
    if (player) return draw(player);
    return (
      <>
        <AppText role="heading" aria-level={2} variant="heading">
          {title}
        </AppText>
        {note ? (
          <AppText variant="small" tone="muted">
            {note}
          </AppText>
        ) : null}
      </>
    );
  }

  return <PagedList query={query} items={rows} renderItem={drawRow} {...rest} />;
}
