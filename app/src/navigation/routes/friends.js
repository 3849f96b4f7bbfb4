import InviteScreen from '../../screens/players/InviteScreen';
import PlayerScreen from '../../screens/players/PlayerScreen';
import ReportFormScreen from '../../screens/players/ReportFormScreen';
import BlockedScreen from '../../screens/profile/BlockedScreen';
import EditMyProfileScreen from '../../screens/profile/EditMyProfileScreen';
import PrivacyScreen from '../../screens/profile/PrivacyScreen';

export default [
  { name: 'Player', component: PlayerScreen, path: 'p/:id' },
  { name: 'Invite', component: InviteScreen, path: 'e/:eventId/invite' },
  { name: 'Report', component: ReportFormScreen },
  { name: 'EditProfile', component: EditMyProfileScreen, path: 'profile/edit' },
  { name: 'Blocked', component: BlockedScreen, path: 'settings/blocked' },
  { name: 'Privacy', component: PrivacyScreen, path: 'settings/privacy' },
];
