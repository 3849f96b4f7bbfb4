import { memo, useCallback, useState } from 'react';
import { FlatList, Platform, StyleSheet, View } from 'react-native';
import { shallow } from 'zustand/shallow';
import { threadWords as words } from '../../constants/chatWords';
import { commonWords } from '../../constants/commonWords';
import { useTranscriptScroll } from '../../hooks/useTranscriptScroll';
import { space, useTheme } from '../../theme';
import Banner from '../common/Banner';
import IconButton from '../common/IconButton';
import Spinner from '../common/Spinner';
import MessageSheet from './MessageSheet';
import ThreadRow from './ThreadRow';

const AWAY_FROM_LATEST = 200;
const HOLD_POSITION = { minIndexForVisible: 0, autoscrollToTopThreshold: AWAY_FROM_LATEST };
// react-native-web would also dismiss the keyboard when a new message scrolls the list.
const DISMISS_KEYBOARD = Platform.select({ ios: 'interactive', default: 'none' });

const byId = ({ id }) => id;

// Each new message or page makes every row afresh, though hardly any of them has changed.
const StableCell = memo(
  function Cell({ style, onLayout, onFocusCapture, children }) {
    return <View {...{ style, onLayout, onFocusCapture }}>{children}</View>;
  },
  (before, after) => shallow(before.item, after.item),
);

function OlderMessages({ older }) {
  if (older.isLoading) return <Spinner size="small" />;
  return (
    <Banner
      tone="error"
      message={older.hasFailed ? commonWords.moreFailed : null}
      actionLabel={commonWords.retry}
      onAction={older.load}
    />
  );
}

/** The list is inverted: it rests on the latest message, and older pages extend its far end. */
export default function Transcript({ rows, other, older }) {
  const { colors, shadows } = useTheme();
  const { list, toLatest, stopSeeking, approachMarker } = useTranscriptScroll(rows);
  const [isAway, setAway] = useState(false);
  const [selected, setSelected] = useState(null);
  const renderRow = useCallback(
    ({ item }) => <ThreadRow message={item} onSelect={setSelected} />,
    [],
  );

  return (
    <View style={styles.fill}>
      <FlatList
        ref={list}
        inverted
        testID="transcript"
        data={rows}
        keyExtractor={byId}
        renderItem={renderRow}
        CellRendererComponent={StableCell}
        initialNumToRender={14}
        windowSize={5}
        maintainVisibleContentPosition={HOLD_POSITION}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode={DISMISS_KEYBOARD}
        onEndReached={() => !older.hasFailed && older.load()}
        onEndReachedThreshold={1}
        onScroll={({ nativeEvent }) => setAway(nativeEvent.contentOffset.y > AWAY_FROM_LATEST)}
        onScrollToIndexFailed={approachMarker}
        onScrollBeginDrag={stopSeeking}
        scrollEventThrottle={100}
        ListFooterComponent={<OlderMessages older={older} />}
        contentContainerStyle={styles.content}
      />
      {isAway ? (
        <IconButton
          icon="chevron-down"
          tone="primary"
          label={words.toLatest}
          onPress={toLatest}
          style={[styles.jump, shadows.floating, { backgroundColor: colors.card }]}
        />
      ) : null}
      {selected ? (
        <MessageSheet message={selected} other={other} onClose={() => setSelected(null)} />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { paddingHorizontal: space.lg, paddingVertical: space.sm },
  jump: { position: 'absolute', end: space.lg, bottom: space.lg },
});
