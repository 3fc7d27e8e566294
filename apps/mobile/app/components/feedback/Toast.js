import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLORS, RADII, SHADOWS, SIZES, SPACING } from '../../design-system/tokens';
import AppText from '../base/AppText/AppText';
import Icon from '../base/Icon/Icon';
import Row from '../base/Row/Row';
import Touchable from '../base/Touchable/Touchable';

// Clears the tab bar and a footer with its status line.
const BOTTOM_OFFSET = 120;

const Toast = ({ title, body, icon = 'checkCircle', onPress }) => {
  const insets = useSafeAreaInsets();
  const content = (
    <Row style={styles.toast}>
      <Icon name={icon} color="paper" />
      <View style={styles.text}>
        <AppText variant="value" color="paper">
          {title}
        </AppText>
        {Boolean(body) && (
          <AppText variant="caption" color="paper">
            {body}
          </AppText>
        )}
      </View>
      {onPress && <Icon name="forward" color="paper" />}
    </Row>
  );
  return (
    <View
      role="status"
      style={[
        styles.overlay,
        !onPress && styles.passive,
        { bottom: BOTTOM_OFFSET + insets.bottom },
      ]}
    >
      {onPress ? <Touchable onPress={onPress}>{content}</Touchable> : content}
    </View>
  );
};

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    alignSelf: 'center',
    maxWidth: SIZES.contentMaxWidth,
    marginHorizontal: SPACING.md,
  },
  passive: { pointerEvents: 'none' },
  toast: {
    ...SHADOWS.floating,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.card,
    backgroundColor: COLORS.ink,
  },
  text: { flexShrink: 1 },
});

export default Toast;
