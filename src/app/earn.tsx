export { ExercisePickerScreen as default } from '@/features/session/ExercisePickerScreen';
