import { ActivityIndicator } from 'react-native';
import { getText } from '../../../content';
import { COLORS } from '../../../design-system/tokens';

const Spinner = ({ color = 'brand', style }) => (
  <ActivityIndicator aria-label={getText('common.loading')} color={COLORS[color]} style={style} />
);

export default Spinner;
