import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import Row from '../base/Row/Row';

/** Buttons share the width, and wrap when their labels do not fit. */
const ButtonRow = ({ children }) => (
  <Row gap="xs" isWrapping>
    {Children.toArray(children).map((child) => (
      <View key={child.key} style={styles.cell}>
        {child}
      </View>
    ))}
  </Row>
);

const styles = StyleSheet.create({
  cell: { flexGrow: 1, maxWidth: '100%' },
});

export default ButtonRow;
