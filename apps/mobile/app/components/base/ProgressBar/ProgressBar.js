import { StyleSheet, View } from 'react-native';
import { COLORS, RADII } from '../../../design-system/tokens';

const ProgressBar = ({ fraction, label, color = 'brand' }) => {
  const percentage = Math.round(fraction * 100);
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percentage}%`, backgroundColor: COLORS[color] }]} />
    </View>
  );
};

const styles = StyleSheet.create({
  track: { alignSelf: 'stretch', borderRadius: RADII.pill, backgroundColor: COLORS.line },
  fill: { height: 6, minWidth: 6, borderRadius: RADII.pill },
});

export default ProgressBar;
