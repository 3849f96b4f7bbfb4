import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useEffect, useState } from 'react';
import { createQueryClient } from '../../services/queryCache';
import { persistOptionsFor } from '../../services/savedQueries';
import { restoreFindView } from '../../stores/findView';

/** One query client for one player. Key it by `userId`, so that the next player starts empty. */
export default function PlayerCache({ userId, children }) {
  const [client] = useState(createQueryClient);
  const [persistOptions] = useState(() => persistOptionsFor(userId));
  // Clearing waits until the provider has stopped saving, or closing the app would empty the copy
  // on the device too.
  useEffect(() => () => queueMicrotask(() => client.clear()), [client]);
  return (
    <PersistQueryClientProvider
      client={client}
      persistOptions={persistOptions}
      onSuccess={restoreFindView}
    >
      {children}
    </PersistQueryClientProvider>
  );
}
