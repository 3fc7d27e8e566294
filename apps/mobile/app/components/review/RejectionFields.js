import { DOCUMENT_KINDS } from '@mizalla/rules/constants';
import { getText } from '../../content';
import FormField from '../forms/FormField';
import SelectField from '../forms/SelectField';

const listDocumentReasons = (textKey) =>
  DOCUMENT_KINDS.map((kind) => getText(textKey, { name: getText(`documents.kinds.${kind}`) }));

const REASON_OPTIONS = [
  ...listDocumentReasons('review.unclearDocument'),
  ...getText('review.commonReasons'),
  ...listDocumentReasons('review.wrongDocument'),
].map((reason) => ({ value: reason, label: reason }));

const RejectionFields = ({ form }) => {
  // Appended, so that choosing a starting text never discards what the reviewer typed.
  const appendReason = (reason) =>
    form.setValue('reason', `${form.getValues('reason')}\n${reason}`.trim(), {
      shouldValidate: true,
    });
  return (
    <>
      <SelectField
        label={getText('review.startingReasons')}
        value=""
        options={REASON_OPTIONS}
        onChange={appendReason}
      />
      <FormField control={form.control} name="reason" hint={getText('review.reasonHint')} />
    </>
  );
};

export default RejectionFields;
