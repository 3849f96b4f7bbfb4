import EditMeetupScreen from '../../screens/hosting/EditMeetupScreen';
import PostMeetupScreen from '../../screens/hosting/PostMeetupScreen';

export default [
  { name: 'PostMeetup', component: PostMeetupScreen, path: 'post' },
  { name: 'EditMeetup', component: EditMeetupScreen, path: 'e/:id/edit' },
];
