import { useEffect, useRef } from 'react';
import { socket } from '../services/socket';

/** Calls the latest `handler` with each socket frame of this type, while mounted. */
export function useFrame(type, handler) {
  const latest = useRef(handler);
  useEffect(() => {
    latest.current = handler;
  });
  useEffect(() => socket.onFrame((frame) => frame.type === type && latest.current(frame)), [type]);
}
