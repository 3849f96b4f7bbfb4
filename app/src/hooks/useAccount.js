import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { fetchMe, updateMe } from '../services/account';
import { enterAs, lastKnownAccount, rememberAccount } from '../services/auth/session';

export const ME_KEY = ['me'];

async function loadMe() {
  const known = lastKnownAccount();
  const me = await fetchMe();
  // Browser tabs share one cookie, so another tab may have signed in as someone else.
  const hasChangedHands = known && known === lastKnownAccount() && known.id !== me.id;
  await (hasChangedHands ? enterAs(me) : rememberAccount(me));
  return me;
}

/** The signed-in player. `data` is always there, even offline. */
export const useMe = () =>
  useQuery({
    queryKey: ME_KEY,
    queryFn: loadMe,
    initialData: () => lastKnownAccount() ?? undefined,
    initialDataUpdatedAt: 0,
  });

export function useUpdateMe() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: updateMe,
    async onSuccess(me) {
      await queryClient.cancelQueries({ queryKey: ME_KEY, exact: true });
      await rememberAccount(me);
      queryClient.setQueryData(ME_KEY, me);
      // A name or a city shows in most other replies.
      queryClient.invalidateQueries();
    },
  });
}
