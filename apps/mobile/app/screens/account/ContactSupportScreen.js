import { isolateLeftToRight, localizeDigits } from '@mizalla/rules/formatting';
import ListCard from '../../components/cards/ListCard';
import MenuRow from '../../components/cards/MenuRow';
import EmptyState from '../../components/feedback/EmptyState';
import UnsavedChangesDialog from '../../components/feedback/UnsavedChangesDialog';
import FormField from '../../components/forms/FormField';
import SubmitFooter from '../../components/forms/SubmitFooter';
import Screen from '../../components/layout/Screen';
import ScrollBody from '../../components/layout/ScrollBody';
import Section from '../../components/layout/Section';
import StackHeader from '../../components/layout/StackHeader';
import { getText } from '../../content';
import { useSupportForm } from '../../hooks/account/useSupportForm';
import { useDeviceActions } from '../../hooks/useDeviceActions';
import { useUser } from '../../hooks/useStoreValues';

const ContactSupportScreen = ({ navigation, route }) => {
  const { contact, form, isSent, leaveDialog, sendTicket } = useSupportForm(
    route.params?.reference,
  );
  const { dialNumber, composeEmail } = useDeviceActions();
  const replyNote = getText('support.replyNote', { email: isolateLeftToRight(useUser().email) });
  const header = <StackHeader title={getText('support.title')} onBack={navigation.goBack} />;

  if (isSent) {
    return (
      <Screen header={header}>
        <ScrollBody>
          <EmptyState
            icon="checkCircle"
            tone="success"
            title={getText('support.sent')}
            message={replyNote}
            actionLabel={getText('common.done')}
            onAction={navigation.goBack}
          />
        </ScrollBody>
      </Screen>
    );
  }

  return (
    <Screen
      header={header}
      footer={<SubmitFooter form={form} label={getText('support.send')} onSubmit={sendTicket} />}
    >
      <ScrollBody>
        {contact && (
          <ListCard>
            <MenuRow
              icon="phone"
              title={getText('support.call')}
              caption={isolateLeftToRight(localizeDigits(contact.phone))}
              onPress={() => dialNumber(contact.phone)}
            />
            <MenuRow
              icon="mail"
              title={getText('support.email')}
              caption={isolateLeftToRight(contact.email)}
              onPress={() => composeEmail(contact.email, form.getValues('subject'))}
            />
          </ListCard>
        )}
        <Section title={getText('support.formTitle')}>
          <FormField control={form.control} name="subject" />
          <FormField control={form.control} name="message" hint={replyNote} />
        </Section>
      </ScrollBody>
      <UnsavedChangesDialog {...leaveDialog} />
    </Screen>
  );
};

export default ContactSupportScreen;
