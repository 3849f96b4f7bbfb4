import CreditsScreen from '../../screens/account/CreditsScreen';
import SettingsScreen from '../../screens/account/SettingsScreen';

export default [
  { name: 'Settings', component: SettingsScreen, path: 'settings' },
  { name: 'Credits', component: CreditsScreen, path: 'credits' },
];
