import { StyleSheet, View } from 'react-native';
import { getText } from '../../content';
import { SIZES, SPACING } from '../../design-system/tokens';
import AppText from '../base/AppText/AppText';
import IconButton from '../base/IconButton/IconButton';
import Row from '../base/Row/Row';

const StackHeader = ({ title, onBack, action }) => (
  <Row gap="xxs" style={styles.header}>
    <View style={styles.slot}>
      {onBack && <IconButton icon="back" label={getText('common.back')} onPress={onBack} />}
    </View>
    <AppText role="heading" variant="strong" align="center" style={styles.title}>
      {title}
    </AppText>
    <View style={styles.slot}>{action}</View>
  </Row>
);

const styles = StyleSheet.create({
  header: { minHeight: 60, paddingHorizontal: SPACING.xs },
  slot: { minWidth: SIZES.touchTarget },
  title: { flex: 1 },
});

export default StackHeader;
