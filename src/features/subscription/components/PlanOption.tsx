import { StyleSheet, View } from 'react-native';

import { Icon } from '@/shared/ui/Icon';
import { Tappable } from '@/shared/ui/Tappable';
import { Text } from '@/shared/ui/Text';
import { radius, space } from '@/theme/spacing';
import { useColors } from '@/theme/useColors';

import { describePrice, describeTerms, PLAN_NAMES } from '../lib/wording';
import type { Offer } from '../types';

interface Props {
  offer: Offer;
  chosen: boolean;
  onChoose: () => void;
}

/** App Review wants the full renewal price to be the most prominent thing about a plan. */
export function PlanOption({ offer, chosen, onChoose }: Props) {
  const { surface, accent } = useColors();
  const [name, price, terms] = [PLAN_NAMES[offer.plan], describePrice(offer), describeTerms(offer)];
  return (
    <Tappable
      role="radio"
      label={`${name}, ${price}. ${terms}`}
      aria-checked={chosen}
      onPress={onChoose}
      style={[styles.option, { backgroundColor: surface, borderColor: chosen ? accent : surface }]}
    >
      <Icon
        name={chosen ? 'radiobox-marked' : 'radiobox-blank'}
        tone={chosen ? 'accent' : 'muted'}
      />
      <View style={styles.words}>
        <Text variant="caption">{name}</Text>
        <Text variant="heading">{price}</Text>
        <Text variant="caption" tone="muted">
          {terms}
        </Text>
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
    borderRadius: radius.card,
    borderWidth: 2,
  },
  words: { flex: 1 },
});
