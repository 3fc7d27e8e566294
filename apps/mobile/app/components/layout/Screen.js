import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLORS, SIZES } from '../../design-system/tokens';
import OfflineBanner from '../feedback/OfflineBanner';

/** The frame of every screen: safe area, header, offline banner, and a footer above the keyboard. */
const Screen = ({ header, footer, background = 'canvas', isFullWidth = false, children }) => {
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the home bar, so the footer's inset may slide under it.
      keyboardVerticalOffset={-insets.bottom}
      style={[styles.screen, { backgroundColor: COLORS[background], paddingTop: insets.top }]}
    >
      <View role="main" style={[styles.column, !isFullWidth && styles.narrow]}>
        {header}
        <OfflineBanner />
        <View style={styles.body}>{children}</View>
        {footer}
      </View>
    </KeyboardAvoidingView>
  );
};

const styles = StyleSheet.create({
  screen: { flex: 1, alignItems: 'center' },
  column: { flex: 1, width: '100%' },
  narrow: { maxWidth: SIZES.contentMaxWidth },
  body: { flex: 1 },
});

export default Screen;
