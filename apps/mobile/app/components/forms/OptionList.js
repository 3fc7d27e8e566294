import { localizeDigits } from '@mizalla/rules/formatting';
import { cleanText, foldText } from '@mizalla/rules/text';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { getText } from '../../content';
import { COLORS, SIZES, SPACING } from '../../design-system/tokens';
import AppText from '../base/AppText/AppText';
import Icon from '../base/Icon/Icon';
import Row from '../base/Row/Row';
import SelectionMark from '../base/SelectionMark/SelectionMark';
import TitleBlock from '../base/TitleBlock/TitleBlock';
import Touchable from '../base/Touchable/Touchable';
import ScrollBody from '../layout/ScrollBody';
import SearchField from './SearchField';

const getSearchKeys = (option) => [option.label, option.caption].map(foldText);

function searchOptions(options, query) {
  const searchKey = foldText(query);
  if (searchKey === '') return options;

  const matches = options.filter((option) =>
    getSearchKeys(option).some((key) => key.includes(searchKey)),
  );
  if (matches.some((option) => getSearchKeys(option).includes(searchKey))) return matches;

  const value = cleanText(query);
  return [
    ...matches,
    {
      value,
      label: getText('common.useTypedValue', { value }),
      picture: <Icon name="add" color="link" />,
    },
  ];
}

const OptionList = ({ options, value, allowsFreeText, onSelect }) => {
  const [query, setQuery] = useState('');
  return (
    <>
      {allowsFreeText && (
        <View style={styles.search}>
          <SearchField label={getText('common.searchOrType')} value={query} onChange={setQuery} />
        </View>
      )}
      <ScrollBody gap="none">
        {searchOptions(options, query).map((option) => (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={option.value === value}
            onPress={() => onSelect(option.value)}
            style={styles.option}
          >
            <Row>
              {option.picture}
              <TitleBlock variant="value" title={localizeDigits(option.label)} />
              {option.caption && (
                <AppText variant="caption" color="muted" direction="ltr">
                  {option.caption}
                </AppText>
              )}
              {option.value === value && <SelectionMark isSelected />}
            </Row>
          </Touchable>
        ))}
      </ScrollBody>
    </>
  );
};

const styles = StyleSheet.create({
  search: { paddingHorizontal: SPACING.md },
  option: { minHeight: SIZES.listRow, borderBottomWidth: 1, borderColor: COLORS.line },
});

export default OptionList;
