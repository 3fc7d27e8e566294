import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../../design-system/tokens';

/** With `isSpread`, children sit at both ends and wrap when they do not fit. */
const Row = ({
  gap = 'sm',
  align = 'center',
  isSpread = false,
  isWrapping = isSpread,
  style,
  ...viewProps
}) => (
  <View
    style={[
      styles.row,
      { columnGap: SPACING[gap], alignItems: align },
      isSpread && styles.spread,
      isWrapping && styles.wrapping,
      style,
    ]}
    {...viewProps}
  />
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  spread: { justifyContent: 'space-between' },
  wrapping: { flexWrap: 'wrap', rowGap: SPACING.xs },
});

export default Row;
