import { useCallback, useState } from 'react';

/**
 * `target` is where the app last sent the map, and a surface moves whenever it changes.
 * `current` is where the map last came to rest, after the player's own drags too.
 */
export function useMapCamera(initial) {
  const [target, moveTo] = useState(initial);
  const [current, setCurrent] = useState(initial);
  const jumpTo = useCallback((camera) => {
    moveTo({ ...camera, isJump: true });
    setCurrent(camera);
  }, []);
  return { target, current, moveTo, jumpTo, onRest: setCurrent };
}
