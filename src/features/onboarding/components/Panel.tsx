import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/shared/ui/Icon';
import { Screen } from '@/shared/ui/Screen';
import { Text } from '@/shared/ui/Text';
import { radius, space } from '@/theme/spacing';
import { useColors } from '@/theme/useColors';

export interface StepProps {
  /** "Step 2 of 7". */
  progress: string;
  onBack?: () => void;
  onNext: () => void;
}

interface Props extends Omit<StepProps, 'onNext'> {
  icon: IconName;
  title: string;
  paragraphs: string[];
  footer: ReactNode;
  children?: ReactNode;
}

export function Panel({ progress, onBack, icon, title, paragraphs, footer, children }: Props) {
  const { surface } = useColors();
  return (
    <Screen title={progress} onBack={onBack} footer={footer}>
      <View style={[styles.badge, { backgroundColor: surface }]}>
        <Icon name={icon} size={48} tone="accent" />
      </View>
      <Text variant="title" role="heading">
        {title}
      </Text>
      {paragraphs.map((paragraph) => (
        <Text key={paragraph} tone="muted">
          {paragraph}
        </Text>
      ))}
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignSelf: 'flex-start',
    padding: space.md,
    marginVertical: space.sm,
    borderRadius: radius.card,
  },
});
