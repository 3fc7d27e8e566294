import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLORS, SPACING } from '../../design-system/tokens';
import AppText from '../base/AppText/AppText';
import Column from '../base/Column/Column';
import { useAnnouncement } from '../feedback/useAnnouncement';
import { useIsHeightCompact } from './useIsHeightCompact';

/** Shows one status line above its buttons: `error`, else `warning`, else `note`. */
const Footer = ({ note, warning, error, children }) => {
  const insets = useSafeAreaInsets();
  useAnnouncement(error);
  const isHeightCompact = useIsHeightCompact();
  const status = [
    { text: error, color: 'danger', role: 'alert' },
    { text: warning, color: 'warning', role: 'status' },
    { text: !isHeightCompact && note, color: 'muted' },
  ].find(({ text }) => text);
  return (
    <Column gap="xs" style={[styles.footer, { paddingBottom: SPACING.md + insets.bottom }]}>
      {status && (
        <AppText
          role={status.role}
          aria-live="polite"
          variant="caption"
          color={status.color}
          align="center"
        >
          {status.text}
        </AppText>
      )}
      {children}
    </Column>
  );
};

const styles = StyleSheet.create({
  footer: {
    paddingHorizontal: SPACING.md,
    paddingTop: SPACING.sm,
    borderTopWidth: 1,
    borderColor: COLORS.line,
    backgroundColor: COLORS.paper,
  },
});

export default Footer;
