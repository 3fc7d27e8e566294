import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { getErrorText, getText } from '../../content';
import { SPACING } from '../../design-system/tokens';
import { formatFieldValue } from '../../utils/fieldValues';
import Divider from '../base/Divider/Divider';
import FactRow from '../cards/FactRow';
import { getFieldPreset } from '../forms/fieldPresets';
import TextField from '../forms/TextField';

const DocumentField = ({
  field: { key, text, value, errorCode, needsCheck },
  isAlwaysEditable,
  showsEmptyErrors,
  onChange,
}) => {
  const [wasOpened, setWasOpened] = useState(false);
  const [wasEdited, setWasEdited] = useState(false);
  const [isTyping, setIsTyping] = useState(false);
  const preset = getFieldPreset(key, text);

  if (!isAlwaysEditable && !wasOpened && !wasEdited && !errorCode && !needsCheck) {
    return (
      <View>
        <Divider />
        <FactRow
          label={preset.label}
          value={formatFieldValue(key, value) || getText('documents.emptyField')}
          onEdit={() => setWasOpened(true)}
        />
      </View>
    );
  }

  const changeText = (newText) => {
    setWasEdited(true);
    setIsTyping(true);
    onChange(key, newText);
  };
  const isErrorVisible = errorCode && !isTyping && (text !== '' || showsEmptyErrors);
  return (
    <TextField
      {...preset}
      autoFocus={wasOpened}
      value={text}
      error={isErrorVisible ? getErrorText({ code: errorCode }) : undefined}
      needsCheck={needsCheck}
      onChange={changeText}
      onBlur={() => setIsTyping(false)}
      onConfirm={() => onChange(key, text)}
      style={styles.input}
    />
  );
};

/** A draft document's fields: inputs for those that need attention, and editable rows for the rest. */
const DocumentFields = ({ fields, ...fieldProps }) => (
  <View>
    {fields.map((field) => (
      <DocumentField key={field.key} field={field} {...fieldProps} />
    ))}
  </View>
);

const styles = StyleSheet.create({
  input: { paddingVertical: SPACING.xs },
});

export default DocumentFields;
