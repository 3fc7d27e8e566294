import { useImperativeHandle, useState } from 'react';
import { Keyboard } from 'react-native';
import { getText } from '../../content';
import AppText from '../base/AppText/AppText';
import Column from '../base/Column/Column';
import Icon from '../base/Icon/Icon';
import Touchable from '../base/Touchable/Touchable';
import Sheet from '../layout/Sheet';
import FieldFrame, { getFieldBoxStyle } from './FieldFrame';

/** A field whose value is chosen in a sheet. `renderPicker` receives the selection callback. */
const SheetField = ({
  ref,
  label,
  displayValue,
  picture,
  icon = 'expand',
  isTall,
  onChange,
  renderPicker,
  ...frameProps
}) => {
  const [isOpen, setIsOpen] = useState(false);
  const text = displayValue || getText('common.choose');

  const openSheet = () => {
    Keyboard.dismiss();
    setIsOpen(true);
  };
  // A form focuses its first invalid field, which may be scrolled out of view.
  useImperativeHandle(ref, () => ({ focus: openSheet }));

  const selectValue = (value) => {
    setIsOpen(false);
    onChange(value);
  };

  return (
    <FieldFrame label={label} {...frameProps}>
      <Touchable
        aria-label={`${label}: ${text}`}
        onPress={openSheet}
        style={getFieldBoxStyle(frameProps)}
      >
        {picture}
        <Column isFlexible>
          <AppText variant="value" color={displayValue ? 'ink' : 'muted'}>
            {text}
          </AppText>
        </Column>
        <Icon name={icon} color="muted" />
      </Touchable>
      <Sheet isVisible={isOpen} title={label} isTall={isTall} onClose={() => setIsOpen(false)}>
        {renderPicker(selectValue)}
      </Sheet>
    </FieldFrame>
  );
};

export default SheetField;
