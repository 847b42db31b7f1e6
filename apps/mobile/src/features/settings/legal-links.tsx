import { StyleSheet, View } from 'react-native';
import { getErrorText } from '../../api/error-text.ts';
import { useDependencies } from '../../dependencies/app-dependencies.ts';
import { Text } from '../../ui/text.tsx';
import { sizes, spacing } from '../../ui/theme.ts';
import { useShowToast } from '../../ui/toast.tsx';
import { Touchable } from '../../ui/touchable.tsx';

const LEGAL_PAGES = [
  { label: 'Terms', path: '/terms' },
  { label: 'Privacy', path: '/privacy' },
] as const;

/** Returns a function that opens one of the server's legal pages. */
export function useOpenLegalPage(): (path: (typeof LEGAL_PAGES)[number]['path']) => void {
  const { apiUrl, openWebPage } = useDependencies();
  const showToast = useShowToast();
  return function openLegalPage(path) {
    openWebPage(apiUrl + path).catch((error: unknown) => showToast({ message: getErrorText(error) }));
  };
}

/** A sentence, followed by links to the terms and the privacy notice. */
export function LegalLinks({ message }: { message: string }) {
  const openLegalPage = useOpenLegalPage();
  return (
    <View>
      <Text variant="label" color="textSecondary" align="center">
        {message}
      </Text>
      <View style={styles.links}>
        {LEGAL_PAGES.map(({ label, path }) => (
          <Touchable key={path} role="link" onPress={() => openLegalPage(path)} style={styles.link}>
            <Text variant="caption" color="textSecondary" style={styles.label}>
              {label}
            </Text>
          </Touchable>
        ))}
      </View>
    </View>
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
  link: { justifyContent: 'center', minHeight: sizes.touchTarget, paddingHorizontal: spacing.md },
  label: { textDecorationLine: 'underline' },
});
