import { webUrl } from '../services/http';
import { useConfig } from './useConfig';

/** Gives a function from an event's id to the link that a thread shows as a card. */
export function useMeetupLink() {
  const publicUrl = useConfig().data?.publicUrl;
  return (id) => (publicUrl ? `${publicUrl.replace(/\/$/, '')}/e/${id}` : webUrl(`/e/${id}`));
}
