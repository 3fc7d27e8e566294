import { useEffect } from 'react';
import { BackHandler, Platform, StyleSheet, View } from 'react-native';
import { COLORS, RADII, SHADOWS } from '../../design-system/tokens';
import FadeIn from './FadeIn';
import SheetHeader from './SheetHeader';

/** A sheet drawn inside the screen, for content that opens modals: iOS mishandles nested ones. */
const InlineSheet = ({ title, onClose, children }) => {
  useEffect(() => {
    if (Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose();
      return true;
    });
    return () => subscription.remove();
  }, [onClose]);

  return (
    <FadeIn>
      <View style={styles.sheet}>
        <SheetHeader title={title} onClose={onClose} />
        {children}
      </View>
    </FadeIn>
  );
};

const styles = StyleSheet.create({
  sheet: {
    ...SHADOWS.floating,
    flex: 1,
    borderTopStartRadius: RADII.sheet,
    borderTopEndRadius: RADII.sheet,
    backgroundColor: COLORS.paper,
  },
});

export default InlineSheet;
