import { useCallback, useState } from 'react';
import { findWords } from '../constants/findWords';
import { deviceStore } from '../services/deviceStore';
import { currentPosition } from '../services/position';
import { useFilters } from '../stores/filters';
import { toast } from '../stores/overlays';
import { useMe } from './useAccount';

const EXPLAINED_KEY = 'locationExplained';

/** The centre of the 50 km search: the home city, another city, or the device. */
export function useSearchOrigin() {
  const home = useMe().data?.city;
  const lookingAt = useFilters((state) => state.lookingAt);
  const lookAt = useFilters((state) => state.lookAt);
  const [isLocating, setLocating] = useState(false);
  const [isExplaining, setExplaining] = useState(false);

  const locate = useCallback(async () => {
    if (isLocating) return;
    setLocating(true);
    const position = await currentPosition();
    setLocating(false);
    if (position) {
      setExplaining(false);
      lookAt({ ...position, isDevice: true });
    } else if (await deviceStore.get(EXPLAINED_KEY)) {
      toast(findWords.noLocation);
    } else {
      setExplaining(true);
      deviceStore.set(EXPLAINED_KEY, true);
    }
  }, [isLocating, lookAt]);

  return {
    home,
    origin: lookingAt ?? home,
    isAway: Boolean(lookingAt) && lookingAt.id !== home?.id,
    lookAt: (city) => lookAt(city.id === home.id ? null : city),
    locate,
    isLocating,
    isExplaining,
    dismissExplanation: () => setExplaining(false),
  };
}
