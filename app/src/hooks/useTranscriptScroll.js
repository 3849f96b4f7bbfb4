import { useCallback, useEffect, useRef, useState } from 'react';

const LAYOUT_WAIT_MS = 100;
const MOST_ATTEMPTS = 30;

/** Opens an inverted list at the unread marker, and returns to its end when the player sends. */
export function useTranscriptScroll(rows) {
  const list = useRef(null);
  const isSeeking = useRef(true);
  const [attempts, setAttempts] = useState(0);
  const markerIndex = rows.findIndex(({ startsUnread }) => startsUnread);
  const justSentId = rows[0].status === 'sending' ? rows[0].id : null;

  const stopSeeking = useCallback(() => {
    isSeeking.current = false;
  }, []);

  const toLatest = useCallback(() => {
    stopSeeking();
    list.current.scrollToOffset({ offset: 0, animated: false });
  }, [stopSeeking]);

  useEffect(() => {
    if (justSentId) toLatest();
  }, [justSentId, toLatest]);

  useEffect(() => {
    if (markerIndex < 0) return;
    const timer = setTimeout(() => {
      if (!isSeeking.current) return;
      stopSeeking();
      list.current.scrollToIndex({ index: markerIndex, viewPosition: 1, animated: false });
    }, LAYOUT_WAIT_MS);
    return () => clearTimeout(timer);
  }, [markerIndex, attempts, stopSeeking]);

  // The marker is not drawn yet. Going as far as the list has measured makes it draw more.
  function approachMarker({ averageItemLength, highestMeasuredFrameIndex }) {
    const offset = averageItemLength * highestMeasuredFrameIndex;
    list.current.scrollToOffset({ offset, animated: false });
    isSeeking.current = attempts < MOST_ATTEMPTS;
    setAttempts(attempts + 1);
  }

  return { list, toLatest, stopSeeking, approachMarker };
}
