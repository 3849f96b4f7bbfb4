import NewConversationScreen from '../../screens/chat/NewConversationScreen';
import ThreadScreen from '../../screens/chat/ThreadScreen';

export default [
  { name: 'Thread', component: ThreadScreen, path: 'messages/:userId' },
  { name: 'NewConversation', component: NewConversationScreen, path: 'new-message' },
];
