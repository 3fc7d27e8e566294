import { StyleSheet } from 'react-native';
import { getText } from '../../content';
import { SPACING } from '../../design-system/tokens';
import AppText from '../base/AppText/AppText';
import Row from '../base/Row/Row';
import Touchable from '../base/Touchable/Touchable';
import DocumentThumbnail from './DocumentThumbnail';

const DocumentStrip = ({ mediaFiles, onOpen }) => (
  <Row align="flex-start">
    {mediaFiles.map((media) => {
      const name = getText(`documents.kinds.${media.kind}`);
      return (
        <Touchable
          key={media.kind}
          aria-label={getText('documents.open', { name })}
          onPress={() => onOpen(media)}
          style={styles.item}
        >
          <DocumentThumbnail media={media} width="100%" />
          <AppText variant="caption" align="center">
            {name}
          </AppText>
        </Touchable>
      );
    })}
  </Row>
);

const styles = StyleSheet.create({
  item: { flex: 1, maxWidth: '33%', rowGap: SPACING.xxs },
});

export default DocumentStrip;
