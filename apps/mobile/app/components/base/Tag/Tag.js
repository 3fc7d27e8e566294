import { StyleSheet } from 'react-native';
import { COLORS, RADII, TONES } from '../../../design-system/tokens';
import AppText from '../AppText/AppText';
import Icon from '../Icon/Icon';
import Row from '../Row/Row';

const Tag = ({ label, icon, tone = 'neutral', isOnPicture = false }) => {
  const { tint, color } = TONES[tone];
  return (
    <Row gap="xxs" style={[styles.pill, { backgroundColor: isOnPicture ? COLORS.paper : tint }]}>
      {icon && <Icon name={icon} color={color} size={14} />}
      <AppText variant="small" color={color}>
        {label}
      </AppText>
    </Row>
  );
};

const styles = StyleSheet.create({
  pill: { borderRadius: RADII.pill, maxWidth: '100%', minHeight: 26, paddingHorizontal: 10 },
});

export default Tag;
