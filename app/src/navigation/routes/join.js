import EventScreen from '../../screens/events/EventScreen';
import MyEventsScreen from '../../screens/events/MyEventsScreen';

export default [
  { name: 'Event', component: EventScreen, path: 'e/:id' },
  { name: 'MyEvents', component: MyEventsScreen, path: 'my-events' },
];
