import { StyleSheet } from 'react-native';

import { Icon } from '@/shared/ui/Icon';
import { Tappable } from '@/shared/ui/Tappable';
import { MIN_TAP_SIZE, radius, space } from '@/theme/spacing';
import { useColors } from '@/theme/useColors';

import { useSessionSizes } from '../hooks/useSessionSizes';
import { FarText } from './FarText';

export function FinishButton({ onPress }: { onPress: () => void }) {
  const colors = useColors();
  const { scale } = useSessionSizes();
  return (
    <Tappable
      label="Finish"
      onPress={() => onPress()}
      style={[
        styles.button,
        { minHeight: Math.max(MIN_TAP_SIZE, 56 * scale) },
        { backgroundColor: colors.raised, borderColor: colors.muted },
      ]}
    >
      <Icon name="flag-checkered" size={24 * scale} />
      <FarText size={22}>Finish</FarText>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    borderWidth: 1,
    borderRadius: radius.control,
  },
});
