import { useEffect, useState } from 'react';
import { deviceStore } from '../services/deviceStore';

const VIEW_KEY = 'findView';

/** 'map' or 'list', as the player last left it; null for the moment it takes to read that. */
export function useFindView() {
  const [view, setView] = useState(null);

  useEffect(() => {
    deviceStore.get(VIEW_KEY).then((saved) => setView((chosen) => chosen ?? saved ?? 'map'));
  }, []);

  function choose(next) {
    setView(next);
    deviceStore.set(VIEW_KEY, next);
  }

  return [view, choose];
}
