import { createURL } from 'expo-linking';
import { webUrl } from '../services/http';
import { linkSource } from './openingLink';
import { routes } from './routes';

const TAB_PATHS = { Map: '', Players: 'players', Messages: 'messages', Profile: 'profile' };

const stackPaths = Object.fromEntries(
  routes.filter(({ path }) => path).map(({ name, path }) => [name, path]),
);

export const createLinking = () => ({
  ...linkSource,
  // `createURL` covers Expo Go, whose links do not use the app's own scheme.
  prefixes: ['localchess://', createURL('/'), webUrl('')],
  config: {
    // Puts the tabs under a linked screen, so that Back has somewhere to go.
    initialRouteName: 'Tabs',
    screens: { Tabs: { screens: TAB_PATHS }, ...stackPaths },
  },
});
