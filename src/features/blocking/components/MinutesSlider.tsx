import Slider from '@react-native-community/slider';
import { StyleSheet, View } from 'react-native';

import { formatCount } from '@/shared/format';
import { IconButton } from '@/shared/ui/IconButton';
import { MIN_TAP_SIZE, space } from '@/theme/spacing';
import { useColors } from '@/theme/useColors';

const STEPS: Record<string, number> = {
  increment: 1,
  decrement: -1,
  ArrowRight: 1,
  ArrowUp: 1,
  ArrowLeft: -1,
  ArrowDown: -1,
};

interface Props {
  minutes: number;
  max: number;
  onChange: (minutes: number) => void;
}

export function MinutesSlider({ minutes, max, onChange }: Props) {
  const { accent, border } = useColors();
  const move = (step = 0) => onChange(Math.min(max, Math.max(1, minutes + step)));
  const arrowKeys = { onKeyDown: ({ key }: { key: string }) => move(STEPS[key]) };
  return (
    <View style={styles.row}>
      <IconButton
        filled
        icon="minus"
        label="One minute less"
        disabled={minutes <= 1}
        onPress={() => move(-1)}
      />
      {/* The slider itself reads as a percentage and moves in tenths, so this speaks for it. */}
      <View
        accessible
        tabIndex={0}
        accessibilityRole="adjustable"
        aria-label="Minutes to spend"
        aria-valuemin={1}
        aria-valuemax={max}
        aria-valuenow={minutes}
        aria-valuetext={formatCount(minutes, 'minute')}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={({ nativeEvent }) => move(STEPS[nativeEvent.actionName])}
        style={styles.track}
        {...arrowKeys}
      >
        <View aria-hidden>
          <Slider
            testID="minutes-slider"
            tapToSeek
            step={1}
            minimumValue={1}
            // With one minute to spend there is no range, which the slider cannot draw.
            maximumValue={Math.max(2, max)}
            disabled={max < 2}
            value={minutes}
            onValueChange={(value) => onChange(Math.round(value))}
            minimumTrackTintColor={accent}
            maximumTrackTintColor={border}
            thumbTintColor={accent}
            style={styles.slider}
          />
        </View>
      </View>
      <IconButton
        filled
        icon="plus"
        label="One minute more"
        disabled={minutes >= max}
        onPress={() => move(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  track: { flex: 1 },
  slider: { height: MIN_TAP_SIZE },
});
