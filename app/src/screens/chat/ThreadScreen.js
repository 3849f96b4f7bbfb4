import ThreadView from '../../components/chat/ThreadView';
import QueryView from '../../components/common/QueryView';
import Screen from '../../components/common/Screen';
import { threadWords } from '../../constants/chatWords';
import { useThread } from '../../hooks/useThread';

export default function ThreadScreen({ route }) {
  const { userId } = route.params;
  const query = useThread(userId);
  if (query.data && query.error?.code !== 'not_found') {
    return <ThreadView key={userId} thread={query.data} />;
  }
  return (
    <Screen back title={threadWords.title}>
      <QueryView query={query} />
    </Screen>
  );
}
