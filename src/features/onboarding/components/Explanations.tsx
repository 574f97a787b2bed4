import { StyleSheet, View } from 'react-native';

import { ExerciseFigure } from '@/features/session/components/ExerciseFigure';
import { StatsSwitch } from '@/features/stats/components/StatsSwitch';
import { EXERCISE_NAMES, EXERCISES } from '@/shared/exercises';
import { Button } from '@/shared/ui/Button';
import { Card } from '@/shared/ui/Card';
import { Notice } from '@/shared/ui/Notice';
import { Text } from '@/shared/ui/Text';
import { space } from '@/theme/spacing';

import { Panel, type StepProps } from './Panel';

export function BlockPanel({ onNext, ...step }: StepProps) {
  return (
    <Panel
      {...step}
      icon="shield-lock"
      title="Lock the apps that eat your day"
      paragraphs={[
        'You choose the apps. Earned Time keeps them shielded until you have exercised.',
      ]}
      footer={<Button label="Continue" onPress={onNext} />}
    >
      <Notice
        icon="map-marker-alert-outline"
        title="There is no skip"
        message="Only exercise unlocks an app, so leave out any you may need in a hurry, such as maps and banking."
      />
    </Panel>
  );
}

export function EarnPanel({ onNext, ...step }: StepProps) {
  return (
    <Panel
      {...step}
      icon="arm-flex"
      title="Earn minutes, spend them later"
      paragraphs={[
        'Exercise in front of the camera, and every rep adds to your balance. You set the rates.',
        'Spend minutes whenever you like. The shield comes back when they run out.',
      ]}
      footer={<Button label="Continue" onPress={onNext} />}
    >
      <Card style={styles.exercises}>
        {EXERCISES.map((exercise) => (
          <View key={exercise} style={styles.exercise}>
            <ExerciseFigure exercise={exercise} width={72} tone="accent" />
            <Text variant="caption">{EXERCISE_NAMES[exercise]}</Text>
          </View>
        ))}
      </Card>
    </Panel>
  );
}

export function PrivacyPanel({ onNext, ...step }: StepProps) {
  return (
    <Panel
      {...step}
      icon="cellphone-lock"
      title="It stays on your phone"
      paragraphs={[
        'There is no account, no ads and no tracking. Pictures from the camera are never stored or sent. These statistics are the only thing that leaves your phone.',
      ]}
      footer={<Button label="Continue" onPress={onNext} />}
    >
      <Card>
        <StatsSwitch />
      </Card>
    </Panel>
  );
}

const styles = StyleSheet.create({
  exercises: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-around' },
  exercise: { alignItems: 'center', justifyContent: 'flex-end', gap: space.sm },
});
