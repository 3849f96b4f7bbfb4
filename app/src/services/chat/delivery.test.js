import { QueryClient } from '@tanstack/react-query';
import { useOutbox } from '../../stores/outbox';
import { threadRows } from '../../utils/threadRows';
import { catchUp, followChat, historyKey } from './cache';
import { setChatChannel } from './channel';
import { fetchMessages } from './conversations';
import { CONFIRM_WITHIN_MS, sendMessage, transmit } from './delivery';
import { createEchoChannel } from './echoChannel';

jest.mock('./conversations');

const KEY = historyKey('with-ben');
let channel, queryClient, stop;

beforeEach(() => {
  jest.useFakeTimers();
  channel = createEchoChannel('ann');
  setChatChannel(channel);
  queryClient = new QueryClient();
  useOutbox.setState({ unsent: [] });
  stop = followChat(queryClient);
});

afterEach(() => {
  stop();
  setChatChannel();
  jest.useRealTimers();
});

function shown() {
  const messages = queryClient.getQueryData(KEY)?.messages ?? [];
  return threadRows({ messages, unsent: useOutbox.getState().unsent, otherId: 'ben' })
    .map(({ text, status }) => `${text} ${status}`)
    .reverse();
}

test('a message shows at once as sending, and as sent after its echo', () => {
  sendMessage('ben', 'e4');
  expect(shown()).toEqual(['e4 sending']);
  jest.advanceTimersByTime(1);
  expect(shown()).toEqual(['e4 sent']);
});

test('messages cut off by a short drop go again by themselves, once and in order', () => {
  sendMessage('ben', 'e4');
  channel.drop();
  sendMessage('ben', 'Nf3');
  jest.advanceTimersByTime(1000);
  channel.reconnect();
  jest.advanceTimersByTime(1);
  expect(shown()).toEqual(['e4 sent', 'Nf3 sent']);
});

test('an unconfirmed message fails in place, and retrying twice does not double it', () => {
  sendMessage('ben', 'e4');
  channel.drop();
  jest.advanceTimersByTime(CONFIRM_WITHIN_MS);
  channel.reconnect();
  expect(shown()).toEqual(['e4 failed']);

  const [failed] = useOutbox.getState().unsent;
  transmit(failed);
  transmit(failed);
  jest.advanceTimersByTime(CONFIRM_WITHIN_MS);
  expect(shown()).toEqual(['e4 sent']);
});

test('a catch-up reads back over several pages, until no hole is left', async () => {
  const messages = (...seqs) => seqs.map((seq) => ({ seq }));
  const pages = {
    newest: { messages: messages(9, 8), nextCursor: 'a' },
    a: { messages: messages(7, 6), nextCursor: 'b' },
    b: { messages: messages(5, 4), nextCursor: 'c' },
  };
  fetchMessages.mockImplementation(async (_id, cursor = 'newest') => pages[cursor]);
  queryClient.setQueryData(KEY, { messages: messages(9, 4, 3), olderCursor: 'before 3' });

  expect(await catchUp(queryClient, 'with-ben')).toEqual({
    messages: messages(9, 8, 7, 6, 5, 4, 3),
    olderCursor: 'before 3',
  });
});

test('a catch-up after a flood takes five pages, and leaves no hole', async () => {
  fetchMessages.mockImplementation(async (_id, seq = 10_000) => ({
    messages: [{ seq, senderId: 'ben', readAt: null }],
    nextCursor: seq - 1,
  }));
  queryClient.setQueryData(KEY, { messages: [{ seq: 2 }, { seq: 1 }], olderCursor: null });

  const { messages, olderCursor } = await catchUp(queryClient, 'with-ben', 'ben');
  expect(messages.map(({ seq }) => seq)).toEqual([10_000, 9999, 9998, 9997, 9996]);
  expect(olderCursor).toBe(9995);
});
