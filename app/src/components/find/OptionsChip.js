import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { findWords } from '../../constants/findWords';
import { space } from '../../theme';
import Button from '../common/Button';
import Chip from '../common/Chip';
import Icon from '../common/Icon';
import Row from '../common/Row';
import Sheet from '../common/Sheet';

function chipLabel(name, labels) {
  if (labels.length === 0) return name;
  return labels.length === 1 ? labels[0] : findWords.andMore(labels[0], labels.length - 1);
}

/** A chip that opens its options. `values` is a list, of at most one unless `multiple`. */
export default function OptionsChip({ name, title = name, options, values, multiple, onChange }) {
  const [isOpen, setOpen] = useState(false);
  const close = () => setOpen(false);
  const chosen = options.filter(({ value }) => values.includes(value));
  const labels = chosen.map(({ label }) => label);

  function settle(next) {
    onChange(next);
    close();
  }

  function toggle(value) {
    const others = values.filter((other) => other !== value);
    const wasOn = others.length < values.length;
    if (multiple) onChange(wasOn ? others : [...values, value]);
    else settle(wasOn ? [] : [value]);
  }

  return (
    <>
      <Chip
        label={chipLabel(name, labels)}
        aria-label={labels.length ? findWords.chosen(name, labels) : name}
        icon={chosen[0]?.icon}
        trailingIcon="chevron-down"
        selected={chosen.length > 0}
        onPress={() => setOpen(true)}
      />
      <Sheet
        flush
        visible={isOpen}
        title={title}
        onClose={close}
        footer={
          <View style={styles.actions}>
            <Button
              variant="neutral"
              label={findWords.any}
              onPress={() => settle([])}
              style={styles.action}
            />
            {multiple ? (
              <Button label={findWords.done} onPress={close} style={styles.action} />
            ) : null}
          </View>
        }
      >
        {options.map(({ value, label, icon, hint }) => {
          const isOn = values.includes(value);
          const [on, off] = multiple
            ? ['checkbox', 'square-outline']
            : ['radio-button-on', 'radio-button-off'];
          return (
            <Row
              key={value}
              role={multiple ? 'checkbox' : 'radio'}
              aria-checked={isOn}
              icon={icon}
              label={label}
              hint={hint}
              right={<Icon name={isOn ? on : off} size={24} tone={isOn ? 'accent' : 'outline'} />}
              onPress={() => toggle(value)}
            />
          );
        })}
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: space.md },
  action: { flex: 1 },
});
