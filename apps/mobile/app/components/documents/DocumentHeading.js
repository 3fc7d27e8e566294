import { getText } from '../../content';
import IconWell from '../base/IconWell/IconWell';
import Row from '../base/Row/Row';
import TitleBlock from '../base/TitleBlock/TitleBlock';
import Touchable from '../base/Touchable/Touchable';
import DocumentThumbnail from './DocumentThumbnail';

/** A document's thumbnail, which opens it, and its name. Without `media` it invites an upload. */
const DocumentHeading = ({
  kind,
  media,
  caption = media ? undefined : getText('documents.formats'),
  onOpen,
  children,
}) => {
  const name = getText(`documents.kinds.${kind}`);
  return (
    <Row isWrapping gap="xs">
      {media ? (
        <Touchable aria-label={getText('documents.open', { name })} onPress={() => onOpen(media)}>
          <DocumentThumbnail media={media} />
        </Touchable>
      ) : (
        <IconWell icon="fileUpload" />
      )}
      <TitleBlock title={name} caption={caption} minWidth={70} />
      {children}
    </Row>
  );
};

export default DocumentHeading;
