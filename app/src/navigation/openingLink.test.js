import { Linking } from 'react-native';
import { holdLinks, linkSource } from './openingLink';

test('a link that arrives during sign-in opens once, when the navigator mounts', async () => {
  const listen = jest.spyOn(Linking, 'addEventListener');
  holdLinks();
  const [, arrive] = listen.mock.lastCall;

  arrive({ url: 'localchess://e/1' });
  expect(await linkSource.getInitialURL()).toBe('localchess://e/1');
  expect(await linkSource.getInitialURL()).toBeNull();
});
