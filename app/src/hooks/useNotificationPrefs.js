import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { fetchNotificationPrefs, saveNotificationPrefs } from '../services/activity';
import { presenter } from '../services/push/presenter';

const PREFS_KEY = ['notificationPrefs'];

export const useNotificationPrefs = () =>
  useQuery({ queryKey: PREFS_KEY, queryFn: fetchNotificationPrefs, meta: { persist: true } });

/** Flips a switch at once, and back if the save fails. `failed` is the change that was lost. */
export function useSaveNotificationPref() {
  const queryClient = useQueryClient();
  const [failed, setFailed] = useState(null);
  const show = (name, isOn) =>
    queryClient.setQueryData(PREFS_KEY, (prefs) => ({ ...prefs, [name]: isOn }));

  const { mutate } = useMutation({
    mutationKey: PREFS_KEY,
    // Saves run one at a time, so that quick taps reach the server in order.
    scope: { id: 'notificationPrefs' },
    mutationFn: ({ name, isOn }) => saveNotificationPrefs({ [name]: isOn }),
    async onMutate({ name, isOn }) {
      setFailed(null);
      await queryClient.cancelQueries({ queryKey: PREFS_KEY });
      show(name, isOn);
    },
    onError(_error, change) {
      show(change.name, !change.isOn);
      setFailed(change);
    },
    onSettled() {
      const isLast = queryClient.isMutating({ mutationKey: PREFS_KEY }) === 1;
      if (isLast) queryClient.invalidateQueries({ queryKey: PREFS_KEY });
    },
  });
  return { save: mutate, failed };
}

/** Whether this device may show alerts. It is read again on return from the system's settings. */
export function usePushPermission() {
  const { data: permission, refetch } = useQuery({
    queryKey: ['pushPermission'],
    queryFn: presenter.permission,
    networkMode: 'always',
    staleTime: 0,
  });
  return {
    permission,
    device: presenter.device,
    ask: () => presenter.requestPermission().finally(refetch),
  };
}
