import { openURL } from 'expo-linking';
import { StyleSheet, View } from 'react-native';

import { attempt } from '@/shared/ui/attempt';
import { Tappable } from '@/shared/ui/Tappable';
import { Text } from '@/shared/ui/Text';
import { space } from '@/theme/spacing';

import { PRIVACY_URL, TERMS_URL } from '../storeConfig';

const LINKS = [
  { label: 'Terms of use', url: TERMS_URL },
  { label: 'Privacy policy', url: PRIVACY_URL },
];

export function LegalLinks() {
  return (
    <View style={styles.links}>
      {LINKS.map(({ label, url }) => (
        <Tappable
          key={label}
          role="link"
          label={label}
          onPress={() => attempt(openURL(url))}
          style={styles.link}
        >
          <Text variant="caption" tone="muted" style={styles.underlined}>
            {label}
          </Text>
        </Tappable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: space.lg },
  link: { justifyContent: 'center' },
  underlined: { textDecorationLine: 'underline' },
});
