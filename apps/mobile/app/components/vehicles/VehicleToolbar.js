import { StyleSheet } from 'react-native';
import { getText } from '../../content';
import { COLORS, SPACING } from '../../design-system/tokens';
import AppText from '../base/AppText/AppText';
import IconButton from '../base/IconButton/IconButton';
import Row from '../base/Row/Row';

const TOOLBAR_HEIGHT = 68;

/** Floats over the vehicle's picture. With a `title` it is an opaque header for the scrolled page. */
const VehicleToolbar = ({ title, onBack, onEdit, onDelete }) => (
  <Row gap="xs" style={[styles.toolbar, title && styles.opaque]}>
    <IconButton variant="paper" icon="back" label={getText('common.back')} onPress={onBack} />
    <AppText variant="strong" numberOfLines={1} style={styles.title}>
      {title}
    </AppText>
    <IconButton variant="paper" icon="edit" label={getText('vehicles.edit')} onPress={onEdit} />
    <IconButton
      variant="paper"
      icon="trash"
      label={getText('vehicles.delete')}
      onPress={onDelete}
    />
  </Row>
);

const styles = StyleSheet.create({
  toolbar: {
    zIndex: 1,
    height: TOOLBAR_HEIGHT,
    marginBottom: -TOOLBAR_HEIGHT,
    paddingHorizontal: SPACING.md,
  },
  opaque: { borderBottomWidth: 1, borderColor: COLORS.line, backgroundColor: COLORS.canvas },
  title: { flex: 1 },
});

export default VehicleToolbar;
