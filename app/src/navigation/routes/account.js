import CreditsScreen from '../../screens/account/CreditsScreen';
import RatingLinksScreen from '../../screens/account/RatingLinksScreen';
import SettingsScreen from '../../screens/account/SettingsScreen';

export default [
  { name: 'Settings', component: SettingsScreen, path: 'settings' },
  { name: 'Credits', component: CreditsScreen, path: 'credits' },
  { name: 'RatingLinks', component: RatingLinksScreen, path: 'rating-links' },
];
