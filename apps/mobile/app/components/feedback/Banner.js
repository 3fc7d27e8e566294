import { StyleSheet, View } from 'react-native';
import { RADII, SIZES, SPACING, TONES } from '../../design-system/tokens';
import AppText from '../base/AppText/AppText';
import Icon from '../base/Icon/Icon';
import Row from '../base/Row/Row';
import Touchable from '../base/Touchable/Touchable';
import { useAnnouncement } from './useAnnouncement';

const DEFAULT_ICONS = {
  neutral: 'info',
  info: 'info',
  warning: 'warning',
  success: 'checkCircle',
  danger: 'error',
};

/** With `onPress` the whole banner is a button, ending in `actionLabel` or a chevron. */
const Banner = ({
  text,
  tone = 'info',
  icon = DEFAULT_ICONS[tone],
  actionLabel,
  onPress,
  style,
}) => {
  useAnnouncement(tone === 'danger' && text);
  const { tint, color } = TONES[tone];
  const bannerStyle = [styles.banner, { backgroundColor: tint }, style];
  const content = (
    <Row gap="xs">
      <Icon name={icon} color={color} />
      <AppText variant="label" color={color} style={styles.text}>
        {text}
      </AppText>
      {onPress && actionLabel && (
        <AppText variant="label" style={styles.action}>
          {actionLabel}
        </AppText>
      )}
      {onPress && !actionLabel && <Icon name="forward" color={color} size={18} />}
    </Row>
  );

  if (onPress)
    return (
      <Touchable onPress={onPress} style={bannerStyle}>
        {content}
      </Touchable>
    );
  return (
    <View role={tone === 'danger' ? 'alert' : 'status'} aria-live="polite" style={bannerStyle}>
      {content}
    </View>
  );
};

const styles = StyleSheet.create({
  banner: {
    minHeight: SIZES.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.field,
  },
  text: { flex: 1 },
  action: { maxWidth: '40%', textDecorationLine: 'underline' },
});

export default Banner;
