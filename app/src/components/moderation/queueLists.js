import { DECISIONS, moderationWords as words } from '../../constants/moderationWords';
import { whereabouts } from '../../utils/whereabouts';
import DecisionButton from './DecisionButton';
import QueueCard from './QueueCard';

const SCREEN_OF = { user: 'Player', event: 'Event', club: 'Club' };
const TAKEDOWN_OF = { event: 'events/hide', club: 'clubs/reject', message: 'messages/hide' };

const suspendButton = ({ authorId, authorName, authorStatus }) =>
  authorStatus === 'active' ? (
    <DecisionButton decision="users/suspend" id={authorId} subject={authorName} />
  ) : null;

const clubCard = ({ id, name, place, contactPhone, contactWebsite }) => (
  <QueueCard
    key={id}
    tag={words.targets.club}
    title={name}
    lines={[`${place.name}, ${whereabouts(place)}`, contactPhone, contactWebsite]}
    opens={['Club', { id }]}
  >
    <DecisionButton decision="clubs/verify" id={id} subject={name} />
    <DecisionButton decision="clubs/reject" id={id} subject={name} />
  </QueueCard>
);

function claimCard({ club, player, note }) {
  const target = { id: club.id, userId: player.id, subject: player.displayName };
  return (
    <QueueCard
      key={`${club.id} ${player.id}`}
      tag={words.targets.club}
      title={words.claim(player.displayName, club.name)}
      lines={[note]}
      opens={['Club', { id: club.id }]}
    >
      <DecisionButton decision="claims/approve" {...target} />
      <DecisionButton decision="claims/reject" {...target} />
    </QueueCard>
  );
}

function reportCard(report) {
  const { targetType, targetId, targetText, authorName } = report;
  const title = targetText ?? words.removed;
  const screen = targetText && SCREEN_OF[targetType];
  const takedown = targetText && TAKEDOWN_OF[targetType];
  const author = targetType !== 'user' && authorName && words.author(report);
  const subject = targetType === 'message' ? words.thisMessage : title;
  return (
    <QueueCard
      key={report.id}
      tag={words.targets[targetType]}
      date={report.createdAt}
      title={title}
      lines={[author, report.targetDetail, words.reason(report.reason)]}
      opens={screen && [screen, { id: targetId }]}
    >
      {takedown ? <DecisionButton decision={takedown} id={targetId} subject={subject} /> : null}
      {suspendButton(report)}
      <DecisionButton decision="reports/dismiss" id={report.id} subject={title} />
    </QueueCard>
  );
}

const kindOf = ({ action, targetId, claimantId }) =>
  [action.split('/')[0], targetId, claimantId].join();

function logCard(entry, index, log) {
  const { targetId, targetText, claimantId, claimantName, moderatorName } = entry;
  const { done, undoneBy } = DECISIONS[entry.action];
  const title = claimantName
    ? words.claim(claimantName, targetText)
    : (targetText ?? words.removed);
  // The log is newest first, and only the decision that still stands can be undone.
  const stands = log.findIndex((other) => kindOf(other) === kindOf(entry)) === index;
  // The first release logged a decision on a claim without its claimant.
  const hasTarget = entry.action.startsWith('claims/') ? claimantId : targetText;
  return (
    <QueueCard
      key={entry.id}
      tag={done}
      date={entry.createdAt}
      title={title}
      lines={[
        entry.authorName && words.author(entry),
        moderatorName && words.decidedBy(moderatorName),
      ]}
    >
      {undoneBy && stands && hasTarget ? (
        <>
          <DecisionButton
            label={words.undo}
            decision={undoneBy}
            id={targetId}
            userId={claimantId}
            subject={title}
          />
          {suspendButton(entry)}
        </>
      ) : null}
    </QueueCard>
  );
}

/** How to draw an entry of each of the queue's lists, as a callback for `map`. */
export const QUEUE_LISTS = {
  clubs: clubCard,
  claims: claimCard,
  reports: reportCard,
  log: logCard,
};
