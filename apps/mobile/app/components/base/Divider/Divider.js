import { StyleSheet, View } from 'react-native';
import { COLORS } from '../../../design-system/tokens';

const Divider = () => <View style={styles.divider} />;

const styles = StyleSheet.create({
  divider: { alignSelf: 'stretch', height: 1, backgroundColor: COLORS.line },
});

export default Divider;
