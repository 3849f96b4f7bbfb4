import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useEffect, useState } from 'react';
import { createQueryClient, persistOptionsFor } from '../../services/queryCache';

/** One query client for one player. Key it by `userId`, so that the next player starts empty. */
export default function PlayerCache({ userId, children }) {
  const [client] = useState(createQueryClient);
  const [persistOptions] = useState(() => persistOptionsFor(userId));
  // Clearing waits until the provider has stopped saving, or closing the app would empty the copy
  // on the device too.
  useEffect(() => () => queueMicrotask(() => client.clear()), [client]);
  return (
    <PersistQueryClientProvider client={client} persistOptions={persistOptions}>
      {children}
    </PersistQueryClientProvider>
  );
}
