import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { DemoPoseSource } from '@/features/pose/sources/DemoPoseSource';
import type { Exercise } from '@/shared/exercises';
import { goBack } from '@/shared/navigation';
import { Button } from '@/shared/ui/Button';
import { Card } from '@/shared/ui/Card';
import { Icon, type IconName } from '@/shared/ui/Icon';
import { Screen } from '@/shared/ui/Screen';
import { Text } from '@/shared/ui/Text';
import { space } from '@/theme/spacing';

import { CameraOffNotice } from './CameraOffNotice';
import { SetupDrawing } from './SetupDrawing';

const DRAWING_WIDTH = 256;

const PROMISES: [IconName, string][] = [
  ['human-handsup', 'It follows your joints as you move.'],
  ['cellphone-lock', 'It all happens on this device.'],
  ['image-off-outline', 'No picture is ever stored or sent.'],
];

interface Props {
  exercise: Exercise;
  denied: boolean;
  onAllow: () => void;
}

export function CameraExplainer({ exercise, denied, onAllow }: Props) {
  return (
    <Screen
      // A refusal is at the top, and the screen may have been scrolled down to its button.
      key={String(denied)}
      title="Camera"
      onBack={goBack}
      footer={
        <>
          {!denied && <Button label="Allow camera" icon="camera" onPress={onAllow} />}
          {DemoPoseSource && (
            <Button
              label="No webcam? Watch a demo"
              kind="plain"
              onPress={() => router.setParams({ demo: '1' })}
            />
          )}
        </>
      }
    >
      {denied && <CameraOffNotice />}
      <Card style={styles.drawing}>
        <SetupDrawing exercise={exercise} width={DRAWING_WIDTH} />
      </Card>
      <Text variant="title" role="heading">
        Let the camera count
      </Text>
      {PROMISES.map(([icon, promise]) => (
        <View key={icon} style={styles.promise}>
          <Icon name={icon} tone="accent" />
          <Text style={styles.words}>{promise}</Text>
        </View>
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  drawing: { alignItems: 'center', paddingVertical: space.xl },
  promise: { flexDirection: 'row', gap: space.md },
  words: { flex: 1 },
});
