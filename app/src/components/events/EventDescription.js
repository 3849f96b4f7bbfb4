import { textLength } from '@local-chess/domain';
import { useState } from 'react';
import { eventWords } from '../../constants/eventWords';
import AppText from '../common/AppText';
import Button from '../common/Button';
import Section from '../common/Section';

const words = eventWords.detail;
const FOLDED_LINES = 5;
// Browsers do not report how text wraps, so length stands in for it.
const FOLDED_LENGTH = 240;

export default function EventDescription({ text }) {
  const [isUnfolded, setUnfolded] = useState(false);
  if (!text) return null;
  const isLong = textLength(text) > FOLDED_LENGTH || text.split('\n').length > FOLDED_LINES;
  return (
    <Section icon="document-text-outline" title={words.about}>
      <AppText selectable numberOfLines={isLong && !isUnfolded ? FOLDED_LINES : undefined}>
        {text}
      </AppText>
      {isLong ? (
        <Button
          variant="text"
          label={isUnfolded ? words.less : words.more}
          onPress={() => setUnfolded(!isUnfolded)}
        />
      ) : null}
    </Section>
  );
}
