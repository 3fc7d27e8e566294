import { useId } from 'react';
import Svg, { Defs, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { getText } from '../../content';
import { GRADIENTS } from '../../design-system/tokens';
import AppText from '../base/AppText/AppText';
import Row from '../base/Row/Row';

const Logo = ({ size = 44 }) => {
  const gradientId = useId();
  return (
    <Row gap="xs">
      <Svg aria-hidden width={size} height={size} viewBox="0 0 96 96">
        <Defs>
          <LinearGradient id={gradientId} x1="1" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={GRADIENTS.artwork[0]} />
            <Stop offset="1" stopColor={GRADIENTS.artwork[1]} />
          </LinearGradient>
        </Defs>
        <Rect width="96" height="96" rx="24" fill={`url(#${gradientId})`} />
        <G fill="#fff">
          <Path d="M46 14a2 2 0 0 1 4 0v2.05C66.5 16.7 79.5 27.5 82 43.5c.2 1.3-1 1.8-1.9 1C74.5 39.5 66.5 38.5 60.5 42 53.5 36.5 42.5 36.5 35.5 42 29.5 38.5 21.5 39.5 15.9 44.5c-.9.8-2.1.3-1.9-1C16.5 27.5 29.5 16.7 46 16.05Z" />
          <Path
            fillRule="evenodd"
            d="M40 49h16c2.8 0 4.7 1.3 5.7 3.8L64.5 60c2.3 1 3.5 3 3.5 5.5V78a3 3 0 0 1-3 3h-2a3 3 0 0 1-3-3v-1.5H36V78a3 3 0 0 1-3 3h-2a3 3 0 0 1-3-3V65.5c0-2.5 1.2-4.5 3.5-5.5l2.8-7.2C35.3 50.3 37.2 49 40 49Zm0 4c-1 0-1.6.4-2 1.4L36 60h24l-2-5.6c-.4-1-1-1.4-2-1.4ZM36 65a3 3 0 1 0 0 6 3 3 0 0 0 0-6Zm24 0a3 3 0 1 0 0 6 3 3 0 0 0 0-6Z"
          />
        </G>
      </Svg>
      <AppText variant="title">{getText('common.appName')}</AppText>
    </Row>
  );
};

export default Logo;
