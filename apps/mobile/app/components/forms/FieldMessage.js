import { getText } from '../../content';
import AppText from '../base/AppText/AppText';
import Button from '../base/Button/Button';
import Column from '../base/Column/Column';
import Row from '../base/Row/Row';
import { useAnnouncement } from '../feedback/useAnnouncement';

/** The one line under a field: its error, else the request to check it, a warning or a hint. */
const FieldMessage = ({ messageId, label, error, needsCheck, warning, hint, onConfirm }) => {
  useAnnouncement(error);
  if (error) {
    return (
      <AppText id={messageId} role="alert" aria-live="polite" variant="caption" color="danger">
        {error}
      </AppText>
    );
  }
  if (needsCheck) {
    return (
      <Row>
        <Column isFlexible>
          <AppText id={messageId} variant="caption" color="warning">
            {getText('documents.checkField')}
          </AppText>
        </Column>
        <Button
          isSmall
          variant="secondary"
          icon="check"
          label={getText('documents.confirmField')}
          aria-label={getText('documents.confirmFieldLabel', { label })}
          onPress={onConfirm}
        />
      </Row>
    );
  }
  if (!warning && !hint) return null;
  return (
    <AppText id={messageId} variant="caption" color={warning ? 'warning' : 'muted'}>
      {warning ?? hint}
    </AppText>
  );
};

export default FieldMessage;
