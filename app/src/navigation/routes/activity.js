import ActivityScreen from '../../screens/activity/ActivityScreen';
import NotificationSettingsScreen from '../../screens/activity/NotificationSettingsScreen';

export default [
  { name: 'Activity', component: ActivityScreen, path: 'activity' },
  {
    name: 'NotificationSettings',
    component: NotificationSettingsScreen,
    path: 'settings/notifications',
  },
];
