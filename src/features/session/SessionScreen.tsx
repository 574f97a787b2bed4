import { Redirect, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { CameraPoseSource } from '@/features/pose/sources/CameraPoseSource';
import { DemoPoseSource } from '@/features/pose/sources/DemoPoseSource';
import { useCameraPermission } from '@/features/pose/useCameraPermission';
import { isExercise } from '@/shared/exercises';
import { attempt } from '@/shared/ui/attempt';

import { CameraExplainer } from './components/CameraExplainer';
import { Workout } from './components/Workout';

export function SessionScreen() {
  const { exercise, demo } = useLocalSearchParams();
  const { status, request } = useCameraPermission();
  // Access that is lost later is the session's to explain, with its reps still on the screen.
  const [wasGranted, setWasGranted] = useState(false);
  if (status === 'granted' && !wasGranted) setWasGranted(true);

  if (!isExercise(exercise)) return <Redirect href="/earn" />;
  if (demo === '1' && DemoPoseSource) {
    return <Workout key={exercise} exercise={exercise} Source={DemoPoseSource} />;
  }
  if (wasGranted) return <Workout key={exercise} exercise={exercise} Source={CameraPoseSource} />;
  return (
    <CameraExplainer
      exercise={exercise}
      denied={status === 'denied'}
      onAllow={() => attempt(request())}
    />
  );
}
