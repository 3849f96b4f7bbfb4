import { QueryClient, QueryObserver } from '@tanstack/react-query';
import { storeEvent } from './useEvent';

const listWith = (isGoing) => ({ pages: [{ events: [{ id: 'a', isGoing }] }] });

test('a list reply that was read before an RSVP does not undo it', async () => {
  const queryClient = new QueryClient();
  const answers = [];
  const list = new QueryObserver(queryClient, {
    queryKey: ['events', 'nearby'],
    queryFn: () => new Promise((resolve) => answers.push(resolve)),
    initialData: listWith(false),
  });
  const unsubscribe = list.subscribe(() => {});

  storeEvent(queryClient, { id: 'a', isGoing: true });
  answers[0](listWith(false));
  await new Promise((resolve) => setTimeout(resolve));

  expect(list.getCurrentResult().data).toEqual(listWith(true));
  unsubscribe();
  queryClient.clear();
});
