import { useMutation, useQueryClient } from '@tanstack/react-query';
import { removeRatingLink, saveRatingLink } from '../services/ratings';

/** Saves my link to one rating source. Saving null removes it. */
export function useRatingLink(source) {
  const queryClient = useQueryClient();
  return useMutation({
    networkMode: 'always',
    mutationFn: (link) => (link ? saveRatingLink(source, link) : removeRatingLink(source)),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: ['players', 'profile'] }),
  });
}
