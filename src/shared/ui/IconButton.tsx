import { StyleSheet } from 'react-native';

import { radius } from '@/theme/spacing';
import { useColors } from '@/theme/useColors';

import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';

interface Props {
  icon: IconName;
  label: string;
  onPress: () => void;
  filled?: boolean;
  disabled?: boolean;
}

export function IconButton({ icon, label, onPress, filled, disabled }: Props) {
  const { raised } = useColors();
  return (
    <Tappable
      label={label}
      onPress={() => onPress()}
      disabled={disabled}
      style={[styles.button, filled && { backgroundColor: raised }]}
    >
      <Icon name={icon} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.round },
});
