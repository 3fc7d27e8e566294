import { useContext } from 'react';
import { getText } from '../../content';
import Button from '../base/Button/Button';
import { ConnectionContext } from '../contexts';
import Footer from '../layout/Footer';

/** The footer of a `useSchemaForm` form: its error, or why it cannot be sent, over the button. */
const SubmitFooter = ({ form, label, note, disabledReason, onSubmit }) => {
  const { isOffline } = useContext(ConnectionContext);
  const reason = isOffline ? getText('common.needsConnection') : disabledReason;
  return (
    <Footer error={isOffline ? undefined : form.errorText} warning={reason} note={note}>
      <Button
        label={label}
        isBusy={form.isSubmitting}
        isDisabled={Boolean(reason)}
        onPress={onSubmit}
      />
    </Footer>
  );
};

export default SubmitFooter;
