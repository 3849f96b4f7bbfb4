import { LENGTHS, textLength } from '@local-chess/domain';
import { useState } from 'react';
import { Platform, StyleSheet, TextInput, View } from 'react-native';
import { composerWords as words } from '../../constants/chatWords';
import { useComposer } from '../../hooks/useComposer';
import { useMeetupLink } from '../../hooks/useMeetupLink';
import { useSettledValue } from '../../hooks/useSettledValue';
import {
  fonts,
  MAX_TEXT_SCALE,
  radius,
  scalable,
  space,
  TOUCH_TARGET,
  useTheme,
} from '../../theme';
import AppText from '../common/AppText';
import Banner from '../common/Banner';
import IconButton from '../common/IconButton';
import MeetupPicker from './MeetupPicker';

const LIMIT = LENGTHS.message.max;
const COUNTER_FROM = LIMIT * 0.9;
// Every return to the app reconnects, which is over before a notice could be read.
const NOTICE_AFTER_MS = 800;

const browserProps = (send) => ({
  rows: 1,
  onKeyPress(event) {
    const { key, shiftKey, isComposing } = event.nativeEvent;
    if (key !== 'Enter' || shiftKey || isComposing) return;
    event.preventDefault();
    send();
  },
});

// A browser would move the focus to the button, which closes a phone's keyboard after each message.
const KEEPS_FOCUS = Platform.select({ web: { onMouseDown: (event) => event.preventDefault() } });

export default function Composer({ to, conversationId, autoFocus }) {
  const { colors, dark } = useTheme();
  const composer = useComposer(to, conversationId);
  const meetupLink = useMeetupLink();
  const [isPicking, setPicking] = useState(false);
  const [isFocused, setFocused] = useState(false);
  const wasConnected = useSettledValue(composer.isConnected, NOTICE_AFTER_MS);
  const length = textLength(composer.draft);

  function sendMeetup(event) {
    setPicking(false);
    composer.send(`${event.title}\n${meetupLink(event.id)}`);
  }

  return (
    <>
      {composer.isConnected || wasConnected ? null : (
        <Banner tone="warning" icon="cloud-offline-outline" message={words.disconnected} />
      )}
      {composer.pauseLeft ? (
        <Banner tone="warning" icon="hourglass-outline" message={words.wait(composer.pauseLeft)} />
      ) : null}
      {length >= COUNTER_FROM ? (
        <AppText variant="caption" tone={length > LIMIT ? 'error' : 'muted'} style={styles.counter}>
          {length}/{LIMIT}
        </AppText>
      ) : null}
      <View style={styles.line}>
        <IconButton
          filled
          icon="calendar-outline"
          size={22}
          tone="primary"
          label={words.sendMeetup}
          disabled={!composer.isOpen}
          onPress={() => setPicking(true)}
        />
        <TextInput
          multiline
          autoFocus={autoFocus}
          aria-label={words.label}
          placeholder={words.placeholder}
          placeholderTextColor={colors.muted}
          keyboardAppearance={dark ? 'dark' : 'light'}
          maxFontSizeMultiplier={MAX_TEXT_SCALE}
          value={composer.draft}
          onChangeText={composer.type}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          style={[
            styles.input,
            { color: colors.text, backgroundColor: colors.field },
            { borderColor: isFocused ? colors.accent : colors.outline },
          ]}
          {...(Platform.OS === 'web' && browserProps(composer.sendDraft))}
        />
        <IconButton
          icon="send"
          size={20}
          tone="onPrimary"
          label={words.send}
          disabled={!composer.canSend}
          onPress={composer.sendDraft}
          {...KEEPS_FOCUS}
          style={{ backgroundColor: colors.primary }}
        />
      </View>
      {isPicking ? <MeetupPicker onPick={sendMeetup} onClose={() => setPicking(false)} /> : null}
    </>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'flex-end', gap: space.sm },
  counter: { alignSelf: 'flex-end' },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    maxHeight: 130,
    paddingHorizontal: space.lg,
    paddingVertical: 10,
    borderWidth: 1,
    borderRadius: radius.pill + 2,
    ...scalable({ fontFamily: fonts.regular, fontSize: 16 }),
    // The border shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
    ...Platform.select({ web: { fieldSizing: 'content' } }),
  },
});
