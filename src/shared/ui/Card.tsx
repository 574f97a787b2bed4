import { StyleSheet, View, type ViewProps } from 'react-native';

import { radius, space } from '@/theme/spacing';
import { useColors } from '@/theme/useColors';

export function Card({ style, ...rest }: ViewProps) {
  return <View style={[styles.card, { backgroundColor: useColors().surface }, style]} {...rest} />;
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.card, padding: space.md, gap: space.md },
});
