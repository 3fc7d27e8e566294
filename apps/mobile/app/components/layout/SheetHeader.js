import { StyleSheet, View } from 'react-native';
import { getText } from '../../content';
import { COLORS, RADII, SPACING } from '../../design-system/tokens';
import AppText from '../base/AppText/AppText';
import IconButton from '../base/IconButton/IconButton';
import Row from '../base/Row/Row';

const SheetHeader = ({ title, onClose }) => (
  <>
    <View style={styles.handle} />
    <Row style={styles.header}>
      <AppText role="heading" variant="section" style={styles.title}>
        {title}
      </AppText>
      <IconButton icon="close" label={getText('common.close')} onPress={onClose} />
    </Row>
  </>
);

const styles = StyleSheet.create({
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginTop: SPACING.xs,
    borderRadius: RADII.pill,
    backgroundColor: COLORS.line,
  },
  header: { paddingStart: SPACING.md, paddingEnd: SPACING.xs, paddingVertical: SPACING.xxs },
  title: { flex: 1 },
});

export default SheetHeader;
