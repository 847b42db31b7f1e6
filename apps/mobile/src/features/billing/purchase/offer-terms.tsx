import { StyleSheet, View } from 'react-native';
import { useDependencies } from '../../../dependencies/app-dependencies.ts';
import { Text } from '../../../ui/text.tsx';
import { sizes, spacing } from '../../../ui/theme.ts';
import { Touchable } from '../../../ui/touchable.tsx';

export function OfferTerms({ terms }: { terms: string }) {
  return (
    <View>
      <Text variant="label" color="textSecondary" align="center">
        {terms}
      </Text>
      <View style={styles.links}>
        <LegalLink label="Terms" path="/terms" />
        <LegalLink label="Privacy" path="/privacy" />
      </View>
    </View>
  );
}

function LegalLink({ label, path }: { label: string; path: string }) {
  const { apiUrl, openWebPage } = useDependencies();
  return (
    <Touchable role="link" onPress={() => void openWebPage(apiUrl + path)} style={styles.link}>
      <Text variant="caption" color="textSecondary" style={styles.linkText}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // The negative margins keep the 44 pt touch targets from spreading the lines apart.
  links: {
    flexDirection: 'row',
    justifyContent: 'center',
    marginTop: -spacing.sm,
    marginBottom: -spacing.md,
  },
  link: { justifyContent: 'center', minHeight: sizes.touchTarget, paddingHorizontal: spacing.sm },
  linkText: { textDecorationLine: 'underline' },
});
