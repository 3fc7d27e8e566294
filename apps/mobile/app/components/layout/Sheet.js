import { StyleSheet, View } from 'react-native';
import { getText } from '../../content';
import { COLORS, RADII, SIZES, SPACING } from '../../design-system/tokens';
import AppText from '../base/AppText/AppText';
import IconButton from '../base/IconButton/IconButton';
import ModalFrame from '../base/ModalFrame/ModalFrame';
import Row from '../base/Row/Row';

const Sheet = ({ isVisible, title, isTall = false, onClose, children }) => (
  <ModalFrame
    isVisible={isVisible}
    label={title}
    isBottomAligned
    onClose={onClose}
    style={[styles.sheet, isTall && styles.tall]}
  >
    <View style={styles.handle} />
    <Row style={styles.header}>
      <AppText role="heading" variant="section" style={styles.title}>
        {title}
      </AppText>
      <IconButton icon="close" label={getText('common.close')} onPress={onClose} />
    </Row>
    {children}
  </ModalFrame>
);

const styles = StyleSheet.create({
  sheet: {
    maxWidth: SIZES.contentMaxWidth,
    borderTopStartRadius: RADII.sheet,
    borderTopEndRadius: RADII.sheet,
  },
  tall: { height: '90%' },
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

export default Sheet;
