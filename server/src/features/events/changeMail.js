const planLine = ({ startLocal, endLocal, zoneName, placeName }) =>
  `${startLocal.replace('T', ' ')} to ${endLocal.slice(-5)} (${zoneName}) at ${placeName}`;

const WORDING = {
  moved: ({ from, to }) => ['has moved', `Now: ${planLine(to)}\nWas: ${planLine(from)}`],
  cancelled: ({ text }) => ['is cancelled', text],
  note: ({ text }) => ['has a note from the host', text],
  unavailable: () => ['An event you joined is no longer available'],
  removed: () => ['no longer has a seat for you', 'The host removed you from it.'],
};

/** The mail for a player who asked to hear of changes to one event. */
export function changeMail(detail, link) {
  const [headline, body] = WORDING[detail.change](detail);
  const subject = `${detail.title} ${headline}`.trim();
  const reason = 'You asked Local Chess to e-mail you if this event changes.';
  return { subject, text: [`${subject}.`, body, link, reason].filter(Boolean).join('\n\n') };
}
