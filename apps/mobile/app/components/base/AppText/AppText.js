import { Platform, Text } from 'react-native';
import { COLORS, TYPOGRAPHY } from '../../../design-system/tokens';

// Native right-to-left layout mirrors 'left' and 'right' on Text; the browser does not.
const TEXT_ALIGNMENTS = Platform.select({
  web: { start: 'right', center: 'center', end: 'left' },
  default: { start: 'left', center: 'center', end: 'right' },
});

const AppText = ({
  variant = 'body',
  color = 'ink',
  align = 'start',
  direction = 'rtl',
  style,
  ...textProps
}) => (
  <Text
    style={[
      TYPOGRAPHY[variant],
      {
        color: COLORS[color],
        textAlign: TEXT_ALIGNMENTS[align],
        writingDirection: direction,
        flexShrink: 1,
      },
      style,
    ]}
    {...textProps}
  />
);

export default AppText;
