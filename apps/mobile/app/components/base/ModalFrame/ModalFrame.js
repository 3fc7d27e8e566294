import { useContext, useState } from 'react';
import { KeyboardAvoidingView, Pressable, StyleSheet, View } from 'react-native';
import Modal from 'react-native-modal';
import { COLORS, MOTION, SPACING } from '../../../design-system/tokens';
import { ReducedMotionContext } from '../../contexts';

/** The only importer of react-native-modal. Android's back button and Escape call `onClose`. */
const ModalFrame = ({ isVisible, label, isBottomAligned = false, onClose, style, children }) => {
  const isMotionReduced = useContext(ReducedMotionContext);
  // The second tap of a double tap would otherwise land on the backdrop and close the modal.
  const [isShown, setIsShown] = useState(false);
  const isSliding = isBottomAligned && !isMotionReduced;
  return (
    <Modal
      isVisible={isVisible}
      aria-label={label}

      animationIn={isSliding ? 'slideInUp' : 'fadeIn'}
      animationOut={isSliding ? 'slideOutDown' : 'fadeOut'}
      animationInTiming={MOTION.transitionMs}
      animationOutTiming={MOTION.transitionMs}
      backdropOpacity={0.45}
      // The default backdrop reads element.ref, which React 19 reports as an error.
      customBackdrop={
        <Pressable
          aria-hidden
          tabIndex={-1}
          disabled={!isShown}
          onPress={onClose}
          style={styles.backdrop}
        />
      }
      onModalShow={() => setIsShown(true)}
      onModalHide={() => setIsShown(false)}
      onBackButtonPress={onClose}
      style={styles.modal}
    >
      {/* The library's avoidKeyboard is iOS-only, and edge-to-edge Android does not resize either. */}
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.container, isBottomAligned ? styles.bottomAligned : styles.centered]}
      >
        <View dir="rtl" onAccessibilityEscape={onClose} style={[styles.surface, style]}>
          {children}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
};

const styles = StyleSheet.create({
  backdrop: { flex: 1, backgroundColor: COLORS.ink },
  modal: { margin: 0 },
  container: { flex: 1, pointerEvents: 'box-none' },
  centered: { justifyContent: 'center', paddingHorizontal: SPACING.md },
  bottomAligned: { justifyContent: 'flex-end' },
  surface: { alignSelf: 'center', width: '100%', maxHeight: '90%', backgroundColor: COLORS.paper },
});

export default ModalFrame;
