import { useCallback, useEffect, useState } from 'react';
import { findWords } from '../constants/findWords';
import { deviceStore } from '../services/deviceStore';
import { currentPosition } from '../services/position';
import { useFilters } from '../stores/filters';
import { toast } from '../stores/overlays';
import { useMe } from './useAccount';

const EXPLAINED_KEY = 'locationExplained';
const LAST_CITY_KEY = 'lastCity';

/** The centre of the 50 km search: the home city, another city, or the device. */
export function useSearchOrigin() {
  const home = useMe().data?.city;
  const lookingAt = useFilters((state) => state.lookingAt);
  const lookAt = useFilters((state) => state.lookAt);
  const [isLocating, setLocating] = useState(false);
  const [isExplaining, setExplaining] = useState(false);

  // Kept so that a traveller with no signal, who cannot search, can reach that city's saved events.
  const [lastCity, setLastCity] = useState(null);
  useEffect(() => {
    deviceStore.get(LAST_CITY_KEY).then((city) => city && setLastCity(city));
  }, []);

  function lookAtCity(city) {
    if (city.id === home.id) return lookAt(null);
    lookAt(city);
    setLastCity(city);
    deviceStore.set(LAST_CITY_KEY, city);
  }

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

  const origin = lookingAt ?? home;
  return {
    home,
    origin,
    waysBack: [home, lastCity?.id !== home?.id && lastCity].filter(
      (city) => city && city.id !== origin.id,
    ),
    lookAt: lookAtCity,
    locate,
    isLocating,
    isExplaining,
    dismissExplanation: () => setExplaining(false),
  };
}
