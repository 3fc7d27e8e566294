import { useEffect, useState } from 'react';
import { Animated, View } from 'react-native';
import { getText } from '../../content';
import { COLORS, MOTION, RADII, SPACING } from '../../design-system/tokens';
import Card from '../base/Card/Card';
import Column from '../base/Column/Column';
import Row from '../base/Row/Row';

const PULSE_TIMING = {
  duration: 700,
  useNativeDriver: MOTION.useNativeDriver,
  isInteraction: false,
};

const Block = ({ width = '100%', height = 14, borderRadius = RADII.thumbnail }) => (
  <View style={{ width, height, borderRadius, backgroundColor: COLORS.line }} />
);

const Lines = () => (
  <Column gap="sm">
    <Block width="45%" />
    <Block width="70%" />
  </Column>
);

const CardShape = () => (
  <Card gap="lg">
    <Row>
      <Block width={72} height={52} />
      <Column isFlexible>
        <Lines />
      </Column>
    </Row>
    <Block />
  </Card>
);

const PictureShape = () => (
  <Column gap="sm">
    <Block height={160} borderRadius={RADII.card} />
    <Lines />
  </Column>
);

const SHAPES = { lines: Lines, card: CardShape, picture: PictureShape };

const Skeleton = ({ shape = 'card', count = 1 }) => {
  const [opacity] = useState(() => new Animated.Value(1));
  const Shape = SHAPES[shape];

  useEffect(() => {
    const fades = [0.5, 1].map((toValue) => Animated.timing(opacity, { toValue, ...PULSE_TIMING }));
    const animation = Animated.loop(Animated.sequence(fades));
    animation.start();
    return () => animation.stop();
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={getText('common.loading')}
      style={{ opacity, rowGap: SPACING.md }}
    >
      {Array.from({ length: count }, (_, index) => (
        <Shape key={index} />
      ))}
    </Animated.View>
  );
};

export default Skeleton;
