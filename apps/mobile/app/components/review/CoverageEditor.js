import { findMissingAddOns, formatCoverageLimit } from '@mizalla/rules/coverage';
import { parseCoverageLimit } from '@mizalla/rules/money-fields';
import { useEffect, useState } from 'react';
import { useFieldArray, useFormState, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { getFieldErrorText, getText } from '../../content';
import { SPACING } from '../../design-system/tokens';
import AppText from '../base/AppText/AppText';
import Button from '../base/Button/Button';
import Column from '../base/Column/Column';
import Row from '../base/Row/Row';
import FactRow from '../cards/FactRow';
import ListCard from '../cards/ListCard';
import FieldMessage from '../forms/FieldMessage';
import FormField from '../forms/FormField';

const CoverageRowEditor = ({ control, index, hasError, onRemove }) => {
  const { item = '', limitSar } = useWatch({ control, name: `coverage.${index}` }) ?? {};
  const [isEditing, setIsEditing] = useState(item === '');

  useEffect(() => {
    if (hasError) setIsEditing(true);
  }, [hasError]);

  if (!isEditing) {
    return (
      <FactRow
        label={item}
        value={formatCoverageLimit(parseCoverageLimit(limitSar).value)}
        onEdit={() => setIsEditing(true)}
      />
    );
  }
  return (
    <Column gap="xxs" style={styles.editor}>
      <FormField control={control} name={`coverage.${index}.item`} />
      <FormField
        control={control}
        name={`coverage.${index}.limitSar`}
        hint={getText('review.limitHint')}
      />
      <Button
        isSmall
        variant="dangerText"
        icon="trash"
        label={getText('review.removeCoverage')}
        onPress={onRemove}
      />
    </Column>
  );
};

const CoverageEditor = ({ control }) => {
  const { fields, append, remove } = useFieldArray({ control, name: 'coverage' });
  const coverage = useWatch({ control, name: 'coverage' });
  const coverageErrors = useFormState({ control }).errors.coverage;
  const missingAddOns = findMissingAddOns(coverage);
  const addRow = (item) => append({ item, limitSar: '' }, { shouldFocus: item === '' });

  return (
    <Column gap="xxs">
      <Row isSpread>
        <AppText variant="label">{getText('review.coverage')}</AppText>
        <Button
          isSmall
          variant="text"
          icon="add"
          label={getText('review.addCoverage')}
          onPress={() => addRow('')}
        />
      </Row>
      {fields.length > 0 && (
        <ListCard>
          {fields.map(({ id }, index) => (
            <CoverageRowEditor
              key={id}
              control={control}
              index={index}
              hasError={Boolean(coverageErrors?.[index])}
              onRemove={() => remove(index)}
            />
          ))}
        </ListCard>
      )}
      <FieldMessage error={getFieldErrorText(coverageErrors?.root ?? coverageErrors)} />
      <Row isWrapping gap="xs" style={styles.addOns}>
        {missingAddOns.map(({ item }) => (
          <Button
            key={item}
            isSmall
            variant="secondary"
            icon="add"
            label={item}
            onPress={() => addRow(item)}
          />
        ))}
      </Row>
    </Column>
  );
};

const styles = StyleSheet.create({
  editor: { paddingTop: SPACING.xs },
  addOns: { marginTop: SPACING.xxs },
});

export default CoverageEditor;
