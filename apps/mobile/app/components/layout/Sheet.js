import { StyleSheet, useWindowDimensions } from 'react-native';
import { RADII, SIZES } from '../../design-system/tokens';
import ModalFrame from '../base/ModalFrame/ModalFrame';
import SheetHeader from './SheetHeader';

/** A bottom sheet on a phone, and a centred panel at desktop width. */
const Sheet = ({ isVisible, title, isTall = false, onClose, children }) => {
  const isWide = useWindowDimensions().width >= SIZES.deskMinWidth;
  return (
    <ModalFrame
      isVisible={isVisible}
      label={title}
      isBottomAligned={!isWide}
      onClose={onClose}
      style={[styles.sheet, isWide && styles.centered, isTall && styles.tall]}
    >
      <SheetHeader title={title} onClose={onClose} />
      {children}
    </ModalFrame>
  );
};

const styles = StyleSheet.create({
  sheet: {
    maxWidth: SIZES.contentMaxWidth,
    borderTopStartRadius: RADII.sheet,
    borderTopEndRadius: RADII.sheet,
  },
  centered: { borderRadius: RADII.sheet, overflow: 'hidden' },
  tall: { height: '90%' },
});

export default Sheet;
