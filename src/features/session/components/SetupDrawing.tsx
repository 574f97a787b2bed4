import { StyleSheet, View } from 'react-native';

import type { Exercise } from '@/shared/exercises';
import { Text } from '@/shared/ui/Text';
import { useColors } from '@/theme/useColors';

import { SETUPS } from '../lib/setups';
import { ExerciseFigure, FIGURE_BOX } from './ExerciseFigure';
import { Stroke } from './Stroke';

const BOX = { width: 220, height: 76 };
const FLOOR = FIGURE_BOX.height + 1;
const FIGURE_LEFT = BOX.width - FIGURE_BOX.width;
const PHONES = { upright: { width: 20, height: 38 }, sideways: { width: 38, height: 20 } };
const MEASURE_Y = FLOOR - 10;

/** The phone on the floor, the way round that suits the exercise, and the user across from it. */
export function SetupDrawing({ exercise, width }: { exercise: Exercise; width: number }) {
  const colors = useColors();
  const { onTheFloor, distance } = SETUPS[exercise];
  const unit = width / BOX.width;
  const shape = onTheFloor ? PHONES.sideways : PHONES.upright;
  const [near, far] = [shape.width + 12, FIGURE_LEFT + (onTheFloor ? -4 : 30)];
  const line = { unit, weight: 1.5, tone: 'muted' } as const;
  return (
    <View aria-hidden style={{ width, height: BOX.height * unit }}>
      <Stroke {...line} tone="border" from={[0, FLOOR]} to={[BOX.width, FLOOR]} />
      <View
        style={[
          styles.placed,
          {
            left: 4 * unit,
            top: (FLOOR - 1 - shape.height) * unit,
            width: shape.width * unit,
            height: shape.height * unit,
            borderRadius: 4 * unit,
            borderWidth: 2 * unit,
            borderColor: colors.text,
            backgroundColor: colors.raised,
          },
        ]}
      />
      <Stroke {...line} from={[near, MEASURE_Y]} to={[far, MEASURE_Y]} />
      {[-3, 3].flatMap((rise) => [
        <Stroke
          key={`near${rise}`}
          {...line}
          from={[near, MEASURE_Y]}
          to={[near + 4, MEASURE_Y + rise]}
        />,
        <Stroke
          key={`far${rise}`}
          {...line}
          from={[far, MEASURE_Y]}
          to={[far - 4, MEASURE_Y + rise]}
        />,
      ])}
      <Text
        variant="title"
        centered
        allowFontScaling={false}
        style={[
          styles.placed,
          {
            left: near * unit,
            top: (MEASURE_Y - 23) * unit,
            width: (far - near) * unit,
            fontSize: 15 * unit,
            lineHeight: 19 * unit,
          },
        ]}
      >
        {distance}
      </Text>
      <View style={[styles.placed, { right: 0, bottom: (BOX.height - FIGURE_BOX.height) * unit }]}>
        <ExerciseFigure exercise={exercise} width={FIGURE_BOX.width * unit} tone="accent" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ placed: { position: 'absolute' } });
