import { textLength } from '@local-chess/domain';
import { useId, useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { commonWords } from '../../constants/commonWords';
import { fonts, MAX_TEXT_SCALE, radius, scalable, space, useTheme } from '../../theme';
import AppText from './AppText';
import FieldNote from './FieldNote';
import Icon from './Icon';
import IconButton from './IconButton';

/** A labelled TextInput. `limit` shows a counter and, unlike `maxLength`, cuts nothing off. */
export default function TextField({
  label,
  hideLabel = false,
  icon,
  right,
  hint,
  error,
  limit,
  value,
  multiline,
  secureTextEntry,
  onFocus,
  onBlur,
  style,
  inputStyle,
  ...rest
}) {
  const { colors, dark } = useTheme();
  const noteId = useId();
  const [isFocused, setFocused] = useState(false);
  const [isRevealed, setRevealed] = useState(false);
  const length = limit ? textLength(value ?? '') : 0;
  const restingEdge = isFocused ? colors.accent : colors.outline;
  const edge = error ? colors.error : restingEdge;

  return (
    <View style={[styles.field, style]}>
      {label && !hideLabel ? (
        <View style={styles.top}>
          <AppText variant="label" style={styles.label}>
            {label}
          </AppText>
          {limit ? (
            <AppText variant="caption" tone={length > limit ? 'error' : 'muted'}>
              {length}/{limit}
            </AppText>
          ) : null}
        </View>
      ) : null}
      <View
        style={[
          styles.box,
          { backgroundColor: colors.field, borderColor: edge },
          isFocused && { boxShadow: `0 0 0 1px ${edge}` },
        ]}
      >
        {icon ? <Icon name={icon} tone="muted" style={styles.icon} /> : null}
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          aria-describedby={error || hint ? noteId : undefined}
          accessibilityHint={error || hint}
          value={value}
          multiline={multiline}
          secureTextEntry={secureTextEntry && !isRevealed}
          placeholderTextColor={colors.muted}
          keyboardAppearance={dark ? 'dark' : 'light'}
          maxFontSizeMultiplier={MAX_TEXT_SCALE}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, multiline && styles.tall, { color: colors.text }, inputStyle]}
          {...rest}
        />
        {secureTextEntry ? (
          <IconButton
            icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
            label={isRevealed ? commonWords.hidePassword : commonWords.showPassword}
            size={20}
            tone="muted"
            onPress={() => setRevealed(!isRevealed)}
          />
        ) : null}
        {right}
      </View>
      <FieldNote id={noteId} error={error} hint={hint} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  top: { flexDirection: 'row', alignItems: 'baseline', gap: space.sm },
  label: { flex: 1 },
  box: { flexDirection: 'row', alignItems: 'center', borderRadius: radius.field, borderWidth: 1 },
  icon: { marginStart: space.md },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    paddingHorizontal: space.md,
    ...scalable({ fontFamily: fonts.regular, fontSize: 16 }),
    // The box around the input draws the focus ring.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  tall: { minHeight: 100, paddingVertical: space.md, textAlignVertical: 'top' },
});
