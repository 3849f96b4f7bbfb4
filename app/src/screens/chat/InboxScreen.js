import { foldText } from '@local-chess/domain';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import InboxRow from '../../components/chat/InboxRow';
import IconButton from '../../components/common/IconButton';
import PagedList from '../../components/common/PagedList';
import Screen from '../../components/common/Screen';
import StatusView from '../../components/common/StatusView';
import OfflineBar from '../../components/places/OfflineBar';
import SearchField from '../../components/search/SearchField';
import { inboxWords as words } from '../../constants/chatWords';
import { useInbox } from '../../hooks/useInbox';
import { useOnline } from '../../hooks/useOnline';
import { useSettledValue } from '../../hooks/useSettledValue';
import { space } from '../../theme';

export default function InboxScreen({ navigation }) {
  const [text, setText] = useState('');
  const name = foldText(text);
  const settledName = useSettledValue(name);
  const query = useInbox(useOnline() ? settledName : '');
  // Filtering here too answers at once, and offline.
  const conversations = query.data?.pages
    .flatMap((page) => page.conversations)
    .filter((conversation) => foldText(conversation.with.displayName).includes(name));
  const compose = () => navigation.navigate('NewConversation');

  return (
    <Screen
      title={words.title}
      actions={<IconButton icon="create-outline" label={words.compose} onPress={compose} />}
      header={<SearchField inHeader label={words.search} value={text} onChange={setText} />}
    >
      <OfflineBar updatedAt={query.dataUpdatedAt} />
      <PagedList
        query={query}
        items={conversations}
        renderItem={({ item }) => <InboxRow conversation={item} />}
        contentContainerStyle={styles.list}
        empty={
          <StatusView
            icon={name ? 'search' : 'chatbubbles-outline'}
            title={name ? words.noMatch : words.empty}
            hint={name ? words.noMatchHint : words.emptyHint}
            actionLabel={words.compose}
            onAction={compose}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ list: { gap: space.sm } });
