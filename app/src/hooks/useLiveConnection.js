import { focusManager, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { socket } from '../services/socket';
import { ME_KEY } from './useAccount';
import { useEventUpdates } from './useEventUpdates';
import { useFrame } from './useFrame';
import { useOnline } from './useOnline';

/** Keeps the socket open. Connect, reconnect and resume all end in the same catch-up. */
export function useLiveConnection() {
  const queryClient = useQueryClient();
  const isOnline = useOnline();

  useEventUpdates();
  useFrame('account:changed', () => queryClient.invalidateQueries({ queryKey: ME_KEY }));

  useEffect(() => {
    if (!isOnline) return;
    const stopCatchUp = socket.onReady(() => queryClient.invalidateQueries());
    const stopResume = focusManager.subscribe((isFocused) => isFocused && socket.reconnect());
    socket.start();
    return () => {
      stopCatchUp();
      stopResume();
      socket.stop();
    };
  }, [queryClient, isOnline]);
}
