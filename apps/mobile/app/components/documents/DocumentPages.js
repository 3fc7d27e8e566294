import { useState } from 'react';
import { getText } from '../../content';
import ImageViewer from '../media/ImageViewer';

const DocumentPages = ({ media: { id, kind, pageCount }, ...viewerProps }) => {
  const [pageIndex, setPageIndex] = useState(0);
  return (
    <ImageViewer
      source={{ mediaId: id, size: 'preview', page: pageIndex + 1 }}
      label={getText(`documents.kinds.${kind}`)}
      index={pageIndex}
      count={pageCount ?? 1}
      onIndexChange={setPageIndex}
      {...viewerProps}
    />
  );
};

export default DocumentPages;
