import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { COLORS, RADII, SPACING } from '../../design-system/tokens';
import Column from '../base/Column/Column';
import Row from '../base/Row/Row';

const NOTCH_SIZE = 20;

/** A dashed line with a notch cut into each edge of the surrounding card. */
const NotchedDivider = () => (
  <Row gap="xs" style={styles.divider}>
    <View style={[styles.notch, { marginStart: -NOTCH_SIZE / 2 }]} />
    <Column isFlexible>
      {/* iOS cannot draw a dashed border on one side only. */}
      <Svg aria-hidden width="100%" height={2}>
        <Line
          x1="0"
          y1="1"
          x2="100%"
          y2="1"
          stroke={COLORS.controlEdge}
          strokeDasharray="3 4"
          strokeOpacity={0.6}
        />
      </Svg>
    </Column>
    <View style={[styles.notch, { marginEnd: -NOTCH_SIZE / 2 }]} />
  </Row>
);

const styles = StyleSheet.create({
  divider: { marginHorizontal: -SPACING.md - 1, marginVertical: -SPACING.xxs, overflow: 'hidden' },
  notch: {
    width: NOTCH_SIZE,
    height: NOTCH_SIZE,
    borderWidth: 1,
    borderColor: COLORS.line,
    borderRadius: RADII.pill,
    backgroundColor: COLORS.canvas,
  },
});

export default NotchedDivider;
