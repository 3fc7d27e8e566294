import { getErrorText, getText } from '../../content';
import AppText from '../base/AppText/AppText';
import Button from '../base/Button/Button';
import Column from '../base/Column/Column';
import IconButton from '../base/IconButton/IconButton';
import ProgressBar from '../base/ProgressBar/ProgressBar';
import Row from '../base/Row/Row';
import Banner from '../feedback/Banner';

const UploadProgress = ({ progress }) => {
  const label = getText('uploads.progress', { percentage: Math.round(progress * 100) });
  return (
    <Column isFlexible gap="xxs">
      <AppText variant="caption" color="muted">
        {label}
      </AppText>
      <ProgressBar fraction={progress} label={label} />
    </Column>
  );
};

/** Progress, or the error with Retry, for each upload of a useUploads result. */
const UploadList = ({ uploader: { uploads, retryUpload, dismissUpload } }) =>
  uploads.map(({ id, error, progress, canRetry }) =>
    error ? (
      <Column key={id} gap="xs">
        <Row gap="none">
          <Column isFlexible>
            <Banner
              tone="danger"
              text={canRetry ? getText('uploads.failed') : getErrorText(error)}
            />
          </Column>
          <IconButton
            icon="close"
            label={getText('uploads.dismiss')}
            onPress={() => dismissUpload(id)}
          />
        </Row>
        {canRetry && (
          <Button
            isSmall
            variant="secondary"
            icon="renew"
            label={getText('common.retry')}
            onPress={() => retryUpload(id)}
          />
        )}
      </Column>
    ) : (
      <Row key={id}>
        <UploadProgress progress={progress} />
      </Row>
    ),
  );

export default UploadList;
