import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { DemoPoseSource } from '@/features/pose/sources/DemoPoseSource';
import { useCameraPermission } from '@/features/pose/useCameraPermission';
import { EXERCISE_NAMES, EXERCISES } from '@/shared/exercises';
import { goBack } from '@/shared/navigation';
import { Button } from '@/shared/ui/Button';
import { Notice } from '@/shared/ui/Notice';
import { Screen } from '@/shared/ui/Screen';
import { space } from '@/theme/spacing';

import { CameraOffNotice } from './components/CameraOffNotice';
import { ExerciseCard } from './components/ExerciseCard';

export function ExercisePickerScreen() {
  const { status } = useCameraPermission();
  return (
    <Screen title="Choose an exercise" onBack={goBack}>
      {status === 'denied' && <CameraOffNotice />}
      {EXERCISES.map((exercise) => (
        <ExerciseCard
          key={exercise}
          exercise={exercise}
          onPress={() => router.navigate(`/session?exercise=${exercise}`)}
        />
      ))}
      {DemoPoseSource && (
        <Notice
          icon="play-circle-outline"
          title="No webcam?"
          message="In this preview, a scripted body can do the exercise for you."
        >
          <View style={styles.demos}>
            {EXERCISES.map((exercise) => (
              <View key={exercise} style={styles.demo}>
                <Button
                  label={`${EXERCISE_NAMES[exercise]} demo`}
                  kind="secondary"
                  onPress={() => router.navigate(`/session?exercise=${exercise}&demo=1`)}
                />
              </View>
            ))}
          </View>
        </Notice>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  demos: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  demo: { flexGrow: 1, flexBasis: 100 },
});
