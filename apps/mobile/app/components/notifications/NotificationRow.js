import { StyleSheet, View } from 'react-native';
import { getText } from '../../content';
import { COLORS, RADII, SPACING, TONES } from '../../design-system/tokens';
import { formatDateTime } from '../../utils/timestamps';
import AppText from '../base/AppText/AppText';
import Card from '../base/Card/Card';
import Column from '../base/Column/Column';
import IconWell from '../base/IconWell/IconWell';
import Row from '../base/Row/Row';

const APPEARANCES = {
  submitted: { icon: 'application', tone: 'neutral' },
  accepted: { icon: 'shield', tone: 'success' },
  rejected: { icon: 'closeCircle', tone: 'danger' },
  renewal: { icon: 'renew', tone: 'warning' },
};

const NotificationRow = ({ notification: { kind, title, body, readAt, createdAt }, onPress }) => {
  const { icon, tone } = APPEARANCES[kind];
  return (
    <Card onPress={onPress}>
      <Row align="flex-start">
        <IconWell icon={icon} color={TONES[tone].color} backgroundColor={TONES[tone].tint} />
        <Column isFlexible>
          <AppText variant={readAt ? 'body' : 'strong'}>{title}</AppText>
          <AppText variant="caption" color={readAt ? 'muted' : 'ink'}>
            {body}
          </AppText>
          <AppText variant="caption" color="muted">
            {formatDateTime(createdAt)}
          </AppText>
        </Column>
        {!readAt && (
          <View role="img" aria-label={getText('notifications.unread')} style={styles.dot} />
        )}
      </Row>
    </Card>
  );
};

const styles = StyleSheet.create({
  dot: {
    width: 10,
    height: 10,
    marginTop: SPACING.xs,
    borderRadius: RADII.pill,
    backgroundColor: COLORS.brand,
  },
});

export default NotificationRow;
