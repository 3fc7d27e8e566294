import { Platform, Text } from 'react-native';
import { COLORS, TYPOGRAPHY } from '../../../design-system/tokens';

// Native right-to-left layout mirrors 'left' and 'right' on Text; the browser does not.
const TEXT_ALIGNMENTS = Platform.select({
  web: { start: 'right', center: 'center', end: 'left' },
  default: { start: 'left', center: 'center', end: 'right' },
});

// Android ignores writingDirection, and takes the direction from the first strong character.
const RIGHT_TO_LEFT_MARK = '\u200f';
const needsDirectionMark = (text, direction) =>
  Platform.OS === 'android' && direction === 'rtl' && /^[a-z]/i.test(text);

const AppText = ({
  children,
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
        minWidth: 0,
      },
      style,
    ]}
    {...textProps}
  >
    {needsDirectionMark(children, direction) && RIGHT_TO_LEFT_MARK}
    {children}
  </Text>
);

export default AppText;
