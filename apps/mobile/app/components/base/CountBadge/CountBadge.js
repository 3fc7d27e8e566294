import { formatNumber } from '@mizalla/rules/formatting';
import { StyleSheet, View } from 'react-native';
import { COLORS, RADII, SPACING } from '../../../design-system/tokens';
import AppText from '../AppText/AppText';

const MAX_COUNT = 99;

/** Decorative: the parent control's label must state the count. */
const CountBadge = ({ count, style }) =>
  count > 0 && (
    <View aria-hidden style={[styles.badge, style]}>
      <AppText variant="small" color="paper" align="center" allowFontScaling={false}>
        {count > MAX_COUNT ? `+${formatNumber(MAX_COUNT)}` : formatNumber(count)}
      </AppText>
    </View>
  );

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    top: -4,
    end: -4,
    minWidth: 21,
    paddingHorizontal: SPACING.xxs,
    borderRadius: RADII.pill,
    backgroundColor: COLORS.brand,
  },
});

export default CountBadge;
