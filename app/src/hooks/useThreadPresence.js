import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { chatChannel } from '../services/chat/channel';

export const TYPING_SHOWN_MS = 5000;

function watchConnection(listener) {
  const stops = [chatChannel().onReady(listener), chatChannel().onDrop(listener)];
  return () => stops.forEach((stop) => stop());
}

function watchAppState(listener) {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription?.remove();
}

const isInForeground = () => !['background', 'inactive'].includes(AppState.currentState);

export const useChatConnected = () =>
  useSyncExternalStore(watchConnection, () => chatChannel().isReady());

// A socket views one thread. A screen that loses focus must not undo the next one's view.
let viewer = null;

/** While the thread is really in front of the player, holds back its pushes and reads it. */
export function useViewing(conversationId, newestUnreadSeq) {
  const isFocused = useIsFocused();
  const isActive = useSyncExternalStore(watchAppState, isInForeground);
  const isConnected = useChatConnected();
  const isViewing = Boolean(conversationId) && isFocused && isActive && isConnected;

  useEffect(() => {
    if (!isViewing) return;
    const claim = {};
    viewer = claim;
    chatChannel().send({ type: 'thread:viewing', conversationId });
    return () => {
      if (viewer === claim) chatChannel().send({ type: 'thread:viewing', conversationId: null });
    };
  }, [isViewing, conversationId]);

  useEffect(() => {
    if (isViewing && newestUnreadSeq) chatChannel().send({ type: 'message:read', conversationId });
  }, [isViewing, conversationId, newestUnreadSeq]);
}

export function useOtherIsTyping(conversationId, otherId) {
  const [isTyping, setTyping] = useState(false);
  useEffect(() => {
    let timer;
    const stop = chatChannel().onFrame((frame) => {
      const hasTyped = frame.type === 'thread:typing' && frame.conversationId === conversationId;
      if (!hasTyped && frame.message?.senderId !== otherId) return;
      clearTimeout(timer);
      setTyping(hasTyped);
      if (hasTyped) timer = setTimeout(() => setTyping(false), TYPING_SHOWN_MS);
    });
    return () => {
      clearTimeout(timer);
      stop();
    };
  }, [conversationId, otherId]);
  return isTyping;
}
