import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../../design-system/tokens';

const Column = ({ gap = 'none', isFlexible = false, isCentered = false, style, ...viewProps }) => (
  <View
    style={[
      { rowGap: SPACING[gap] },
      isFlexible && styles.flexible,
      isCentered && styles.centered,
      style,
    ]}
    {...viewProps}
  />
);

const styles = StyleSheet.create({
  flexible: { flex: 1 },
  centered: { alignItems: 'center', justifyContent: 'center' },
});

export default Column;
