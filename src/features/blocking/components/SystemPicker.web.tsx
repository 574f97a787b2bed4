import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/shared/ui/Button';
import { Icon } from '@/shared/ui/Icon';
import { Modal } from '@/shared/ui/Modal';
import { Tappable } from '@/shared/ui/Tappable';
import { Text } from '@/shared/ui/Text';
import { space } from '@/theme/spacing';

import { EMPTY_PICK } from '../lib/selection';
import { PRETEND_APPS, toNames, toTokens } from '../preview/pretendPhone';
import type { SystemPickerProps } from '../types';
import { Sheet } from './Sheet';

export function SystemPicker({ initial, onClose }: SystemPickerProps) {
  const [names, setNames] = useState(toNames(initial.tokens));
  const cancel = () => onClose(initial);
  return (
    <Modal transparent onRequestClose={cancel}>
      <Sheet title="Pretend apps" onClose={cancel}>
        <Text tone="muted">A browser cannot block real apps. An iPhone lists its own here.</Text>
        {PRETEND_APPS.map(({ name, icon }) => {
          const checked = names.includes(name);
          return (
            <Tappable
              key={name}
              role="checkbox"
              label={name}
              aria-checked={checked}
              style={styles.row}
              onPress={() =>
                setNames(checked ? names.filter((other) => other !== name) : [...names, name])
              }
            >
              <Icon name={icon} tone="muted" />
              <Text style={styles.name}>{name}</Text>
              <Icon
                name={checked ? 'check-circle' : 'checkbox-blank-circle-outline'}
                tone={checked ? 'accent' : 'muted'}
              />
            </Tappable>
          );
        })}
        <Button
          label="Done"
          onPress={() =>
            onClose({ ...EMPTY_PICK, tokens: toTokens(names), appCount: names.length })
          }
        />
      </Sheet>
    </Modal>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, marginVertical: -space.xs },
  name: { flex: 1 },
});
