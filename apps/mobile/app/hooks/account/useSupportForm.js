import { parseApplicationReference } from '@mizalla/rules/reference-fields';
import { supportTicketSchema } from '@mizalla/rules/schemas';
import { getText } from '../../content';
import { api } from '../../store/api';
import { useLeaveGuard } from '../useLeaveGuard';
import { useRequestId } from '../useRequestId';
import { useSchemaForm } from '../useSchemaForm';

export function useSupportForm(applicationReference) {
  const { value: reference } = parseApplicationReference(applicationReference);
  const { data: contact } = api.useGetSupportContactQuery();
  const [createTicket, { isSuccess: isSent }] = api.useCreateSupportTicketMutation();
  const getRequestId = useRequestId();
  const form = useSchemaForm(supportTicketSchema, {
    subject: reference ? getText('support.applicationSubject', { reference }) : '',
    message: '',
  });
  const { leaveDialog } = useLeaveGuard(form.isDirty && !isSent);
  const sendTicket = form.createSubmitHandler((ticket) =>
    createTicket({ ticket, requestId: getRequestId(ticket) }).unwrap(),
  );

  return { contact, form, isSent, leaveDialog, sendTicket };
}
