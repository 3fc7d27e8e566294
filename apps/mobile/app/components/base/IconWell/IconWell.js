import { COLORS, RADII } from '../../../design-system/tokens';
import Column from '../Column/Column';
import Icon from '../Icon/Icon';

const MIN_ICON_SIZE = 14;

const IconWell = ({
  icon,
  size = 40,
  color = 'accent',
  backgroundColor = COLORS.tonal,
  strokeWidth,
}) => (
  <Column
    isCentered
    style={{ width: size, height: size, borderRadius: RADII.pill, backgroundColor }}
  >
    <Icon
      name={icon}
      color={color}
      size={Math.max(size / 2, MIN_ICON_SIZE)}
      strokeWidth={strokeWidth}
    />
  </Column>
);

export default IconWell;
