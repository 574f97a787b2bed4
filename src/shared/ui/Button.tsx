import { ActivityIndicator, StyleSheet } from 'react-native';

import type { Tone } from '@/theme/colors';
import { radius, space } from '@/theme/spacing';
import { useColors } from '@/theme/useColors';

import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

const KINDS = {
  primary: { fill: 'accent', ink: 'onAccent' },
  secondary: { fill: 'raised', ink: 'text' },
  danger: { fill: 'fault', ink: 'onFault' },
  plain: { fill: null, ink: 'accent' },
} satisfies Record<string, { fill: Tone | null; ink: Tone }>;

interface Props {
  label: string;
  onPress: () => void;
  kind?: keyof typeof KINDS;
  icon?: IconName;
  disabled?: boolean;
  busy?: boolean;
}

export function Button({ label, onPress, kind = 'primary', icon, disabled, busy }: Props) {
  const colors = useColors();
  const { fill, ink } = KINDS[kind];
  return (
    <Tappable
      label={label}
      onPress={() => onPress()}
      disabled={disabled || busy}
      aria-busy={busy}
      style={[styles.button, fill && { backgroundColor: colors[fill] }]}
    >
      {busy ? <ActivityIndicator color={colors[ink]} /> : icon && <Icon name={icon} tone={ink} />}
      <Text variant="strong" tone={ink} centered style={styles.label}>
        {label}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    minHeight: 52,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.control,
  },
  label: { flexShrink: 1 },
});
