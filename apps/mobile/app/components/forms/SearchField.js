import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { getText } from '../../content';
import { COLORS } from '../../design-system/tokens';
import Icon from '../base/Icon/Icon';
import IconButton from '../base/IconButton/IconButton';
import { getFieldBoxStyle } from './FieldFrame';
import { inputStyles } from './TextField';

const SearchField = ({ label, placeholder = label, value, onChange }) => {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[getFieldBoxStyle({ isFocused }), styles.box]}>
      <Icon name="search" color="muted" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={placeholder}
        placeholderTextColor={COLORS.muted}
        value={value}
        autoCorrect={false}
        autoCapitalize="none"
        enterKeyHint="search"
        onChangeText={onChange}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={inputStyles.input}
      />
      {value !== '' && (
        <IconButton
          icon="close"
          label={getText('common.clearSearch')}
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  box: { paddingEnd: 0 },
});

export default SearchField;
