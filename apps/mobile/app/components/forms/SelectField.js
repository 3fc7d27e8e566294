import { localizeDigits } from '@mizalla/rules/formatting';
import OptionList from './OptionList';
import SheetField from './SheetField';

/** `options` are `{value, label, caption?, picture?}`. `allowsFreeText` adds search and typed values. */
const SelectField = ({ value, options, allowsFreeText = false, ...fieldProps }) => {
  const selectedOption = options.find((option) => option.value === value);
  return (
    <SheetField
      displayValue={localizeDigits(selectedOption?.label ?? value)}
      picture={selectedOption?.picture}
      isTall={allowsFreeText}
      renderPicker={(onSelect) => (
        <OptionList
          options={options}
          value={value}
          allowsFreeText={allowsFreeText}
          onSelect={onSelect}
        />
      )}
      {...fieldProps}
    />
  );
};

export default SelectField;
