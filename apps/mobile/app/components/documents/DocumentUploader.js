import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { getText } from '../../content';
import { SPACING } from '../../design-system/tokens';
import Button from '../base/Button/Button';
import SourceButtons from '../media/SourceButtons';
import UploadList from '../media/UploadList';

/** The ways to add a document. Once there is one, they fold behind a Replace button. */
const DocumentUploader = ({ kind, uploader, hasDocument }) => {
  const [isReplacing, setIsReplacing] = useState(false);
  const name = getText(`documents.kinds.${kind}`);
  const isUploading = uploader.uploads.some(({ error }) => !error);
  const areSourcesVisible = !hasDocument || isReplacing || Boolean(uploader.pickerError);

  const pickFile = (source) => {
    setIsReplacing(false);
    uploader.pickFile(source);
  };

  return (
    <>
      <UploadList uploader={uploader} />
      {!isUploading && areSourcesVisible && (
        <SourceButtons subject={name} uploader={{ ...uploader, pickFile }} />
      )}
      {!isUploading && !areSourcesVisible && (
        <Button
          isSmall
          variant="text"
          icon="renew"
          label={getText('documents.replace')}
          aria-label={`${getText('documents.replace')}، ${name}`}
          onPress={() => setIsReplacing(true)}
          style={styles.replace}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  replace: { alignSelf: 'flex-start', marginVertical: -SPACING.xs },
});

export default DocumentUploader;
