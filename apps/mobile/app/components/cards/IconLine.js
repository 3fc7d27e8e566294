import { StyleSheet, View } from 'react-native';
import AppText from '../base/AppText/AppText';
import Icon from '../base/Icon/Icon';
import Row from '../base/Row/Row';

const IconLine = ({ icon, text, color = 'ink', iconColor = color, numberOfLines }) => (
  <Row gap="xs" align="flex-start">
    <View style={styles.icon}>
      <Icon name={icon} color={iconColor} size={16} strokeWidth={2} />
    </View>
    <AppText variant="caption" color={color} numberOfLines={numberOfLines}>
      {text}
    </AppText>
  </Row>
);

const styles = StyleSheet.create({
  icon: { paddingTop: 4 },
});

export default IconLine;
