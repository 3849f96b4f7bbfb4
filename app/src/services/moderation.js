import { http } from './http';

export const fetchQueue = () => http.get('/moderation/queue').then(({ data }) => data);

/** `decision` is a name such as `events/hide`. A claim takes the club's `id` and a `userId`. */
export function sendDecision({ decision, id, userId }) {
  const [things, verb] = decision.split('/');
  const target = things === 'claims' ? `clubs/${id}/claims/${userId}` : `${things}/${id}`;
  return http.post(`/moderation/${target}/${verb}`);
}
