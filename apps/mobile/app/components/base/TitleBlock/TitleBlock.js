import { PixelRatio, StyleSheet, View } from 'react-native';
import AppText from '../AppText/AppText';

const LONG_TITLE_LENGTH = 28;

const getWidthFactor = (title) =>
  Math.max(PixelRatio.getFontScale(), title.length > LONG_TITLE_LENGTH ? 2 : 1);

/** A title over a muted caption. In a wrapping row, it pushes siblings down below `minWidth`. */
const TitleBlock = ({ title, caption, variant = 'strong', color, minWidth = 0 }) => (
  <View style={[styles.block, { flexBasis: minWidth * getWidthFactor(title) }]}>
    <AppText variant={variant} color={color}>
      {title}
    </AppText>
    {Boolean(caption) && (
      <AppText variant="caption" color="muted">
        {caption}
      </AppText>
    )}
  </View>
);

const styles = StyleSheet.create({
  block: { flexGrow: 1, flexShrink: 1 },
});

export default TitleBlock;
