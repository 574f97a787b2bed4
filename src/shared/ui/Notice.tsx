import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '@/theme/spacing';
import { useColors } from '@/theme/useColors';

import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface Props {
  icon: IconName;
  title: string;
  message?: string;
  tone?: 'accent' | 'warning' | 'fault';
  /** Buttons that say what to do next. */
  children?: ReactNode;
}

/** A card for an empty state, a warning or a fault. */
export function Notice({ icon, title, message, tone = 'accent', children }: Props) {
  const colors = useColors();
  const urgent = tone !== 'accent';
  return (
    <Card
      role={urgent ? 'alert' : undefined}
      style={urgent && { borderWidth: 1.5, borderColor: colors[tone] }}
    >
      <View style={styles.row}>
        <Icon name={icon} tone={tone} />
        <View style={styles.words}>
          <Text variant="heading" tone={urgent ? tone : 'text'}>
            {title}
          </Text>
          {message && <Text tone="muted">{message}</Text>}
        </View>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.md },
  words: { flex: 1, gap: space.xs },
});
