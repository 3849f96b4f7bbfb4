import { useAppLink } from './useAppLink';

/** Gives a function from an event's id to the link that a thread shows as a card. */
export function useMeetupLink() {
  const linkTo = useAppLink();
  return (id) => linkTo(`/e/${id}`);
}
