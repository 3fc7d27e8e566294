import { StyleSheet } from 'react-native';
import { SIZES, SPACING } from '../../design-system/tokens';
import Icon from '../base/Icon/Icon';
import IconWell from '../base/IconWell/IconWell';
import Row from '../base/Row/Row';
import Spinner from '../base/Spinner/Spinner';
import TitleBlock from '../base/TitleBlock/TitleBlock';
import Touchable from '../base/Touchable/Touchable';

const MenuRow = ({ icon, picture, title, caption, color, isBusy = false, onPress }) => (
  <Touchable disabled={isBusy} onPress={onPress} style={styles.row}>
    <Row>
      {picture ?? <IconWell icon={icon} color={color} />}
      <TitleBlock variant="value" title={title} caption={caption} color={color} />
      {isBusy ? <Spinner /> : <Icon name="forward" color="muted" size={18} />}
    </Row>
  </Touchable>
);

const styles = StyleSheet.create({
  row: { minHeight: SIZES.listRow, paddingVertical: SPACING.sm },
});

export default MenuRow;
