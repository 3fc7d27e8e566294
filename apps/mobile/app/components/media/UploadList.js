import { getErrorText, getText } from '../../content';
import AppText from '../base/AppText/AppText';
import Button from '../base/Button/Button';
import Column from '../base/Column/Column';
import IconButton from '../base/IconButton/IconButton';
import ProgressBar from '../base/ProgressBar/ProgressBar';
import Row from '../base/Row/Row';
import Banner from '../feedback/Banner';

const UploadStatus = ({ upload: { error, progress, canRetry } }) => {
  if (error)
    return (
      <Banner tone="danger" text={canRetry ? getText('uploads.failed') : getErrorText(error)} />
    );
  const label = getText('uploads.progress', { percentage: Math.round(progress * 100) });
  return (
    <>
      <AppText variant="caption" color="muted">
        {label}
      </AppText>
      <ProgressBar fraction={progress} label={label} />
    </>
  );
};

/** Progress, or the error with Retry, for each upload of a useUploads result. */
const UploadList = ({ uploader: { uploads, retryUpload, dismissUpload } }) =>
  uploads.map((upload) => (
    <Column key={upload.id} gap="xs">
      <Row gap="none">
        <Column isFlexible gap="xxs">
          <UploadStatus upload={upload} />
        </Column>
        <IconButton
          icon="close"
          label={getText('uploads.dismiss')}
          onPress={() => dismissUpload(upload.id)}
        />
      </Row>
      {upload.canRetry && (
        <Button
          isSmall
          variant="secondary"
          icon="renew"
          label={getText('common.retry')}
          onPress={() => retryUpload(upload.id)}
        />
      )}
    </Column>
  ));

export default UploadList;
