import { Platform, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../../design-system/tokens';

// A browser scrolls a region by keyboard only if the region can take focus.
export const SCROLL_TAB_INDEX = Platform.select({ web: 0 });

const ScrollBody = ({ gap = 'sm', contentStyle, ...scrollProps }) => {
  const insets = useSafeAreaInsets();
  return (
    <ScrollView
      tabIndex={SCROLL_TAB_INDEX}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[
        styles.content,
        { rowGap: SPACING[gap], paddingBottom: SPACING.lg + insets.bottom },
        contentStyle,
      ]}
      {...scrollProps}
    />
  );
};

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: SPACING.md, paddingTop: SPACING.xxs },
});

export default ScrollBody;
