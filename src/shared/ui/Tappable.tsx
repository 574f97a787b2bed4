import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { MIN_TAP_SIZE } from '@/theme/spacing';

interface Props extends Omit<PressableProps, 'style'> {
  label: string;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: named, large enough for a thumb, and dimmed while pressed. */
export function Tappable({ label, style, disabled, ...rest }: Props) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      style={({ pressed }) => [
        { minHeight: MIN_TAP_SIZE, minWidth: MIN_TAP_SIZE },
        style,
        { opacity: disabled ? 0.4 : pressed ? 0.65 : 1 },
      ]}
      {...rest}
    />
  );
}
