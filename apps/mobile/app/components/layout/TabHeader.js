import { StyleSheet } from 'react-native';
import { SPACING } from '../../design-system/tokens';
import AppText from '../base/AppText/AppText';
import Row from '../base/Row/Row';

const TabHeader = ({ title, children }) => (
  <Row isSpread style={styles.header}>
    <AppText role="heading" variant="title">
      {title}
    </AppText>
    <Row gap="xs">{children}</Row>
  </Row>
);

const styles = StyleSheet.create({
  header: {
    minHeight: 68,
    paddingHorizontal: SPACING.md,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.xs,
  },
});

export default TabHeader;
