import { Children, Fragment } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../design-system/tokens';
import Card from '../base/Card/Card';
import Divider from '../base/Divider/Divider';

/** A card of rows with a divider between them. */
const ListCard = ({ children, ...cardProps }) => (
  <Card gap="none" style={styles.card} {...cardProps}>
    {Children.toArray(children).map((child, index) => (
      <Fragment key={child.key}>
        {index > 0 && <Divider />}
        {child}
      </Fragment>
    ))}
  </Card>
);

const styles = StyleSheet.create({
  card: { paddingVertical: SPACING.xxs },
});

export default ListCard;
