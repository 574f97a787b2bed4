import { StyleSheet, Switch, View } from 'react-native';

import { space } from '@/theme/spacing';
import { useColors } from '@/theme/useColors';

import { attempt } from './attempt';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface Props {
  label: string;
  description: string;
  value: boolean;
  onSave: (value: boolean) => Promise<unknown>;
}

/** A saved preference. The whole row is the control: a switch alone is too small for a thumb. */
export function SwitchRow({ label, description, value, onSave }: Props) {
  const { accent, border } = useColors();
  return (
    <View>
      <Tappable
        role="switch"
        label={label}
        aria-checked={value}
        onPress={() => attempt(onSave(!value))}
        style={styles.row}
      >
        <Text variant="strong" style={styles.label}>
          {label}
        </Text>
        <View aria-hidden style={styles.picture}>
          <Switch value={value} trackColor={{ true: accent, false: border }} />
        </View>
      </Tappable>
      <Text variant="caption" tone="muted">
        {description}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  label: { flex: 1 },
  picture: { pointerEvents: 'none' },
});
