import { messageText } from '@local-chess/domain';
import { useRef } from 'react';
import { chatChannel } from '../services/chat/channel';
import { sendMessage } from '../services/chat/delivery';
import { askForPushPermission } from '../services/push';
import { setDraft, useOutbox } from '../stores/outbox';
import { useSecondsUntil } from './useSecondsUntil';
import { TYPING_SHOWN_MS, useChatConnected } from './useThreadPresence';

export function useComposer(to, conversationId) {
  const draft = useOutbox((state) => state.drafts[to] ?? '');
  const isConnected = useChatConnected();
  const pauseLeft = useSecondsUntil(useOutbox((state) => state.pausedUntil));
  const typedAt = useRef(0);
  const isOpen = isConnected && pauseLeft === 0;

  function type(text) {
    setDraft(to, text);
    if (!conversationId || !text || Date.now() - typedAt.current < TYPING_SHOWN_MS / 2) return;
    typedAt.current = Date.now();
    chatChannel().send({ type: 'thread:typing', conversationId });
  }

  function send(text) {
    typedAt.current = 0;
    sendMessage(to, text);
    askForPushPermission();
  }

  function sendDraft() {
    // Read from the store, so that a double tap within one render finds it empty.
    const { success, data } = messageText.safeParse(useOutbox.getState().drafts[to]);
    if (!success || !isOpen) return;
    setDraft(to, '');
    send(data);
  }

  const canSend = isOpen && messageText.safeParse(draft).success;
  return { draft, isConnected, pauseLeft, isOpen, canSend, type, send, sendDraft };
}
