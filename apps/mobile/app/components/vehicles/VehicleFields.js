import { VEHICLE_USAGES } from '@mizalla/rules/constants';
import {
  findCatalogueEntry,
  findMakeByVin,
  VEHICLE_COLOURS,
} from '@mizalla/rules/vehicle-catalogue';
import { VEHICLE_MAKES } from '@mizalla/rules/vehicle-makes';
import { StyleSheet, View } from 'react-native';
import { getText } from '../../content';
import { COLORS, RADII, VEHICLE_PAINTS } from '../../design-system/tokens';
import Banner from '../feedback/Banner';
import FieldFrame from '../forms/FieldFrame';
import FormField from '../forms/FormField';
import PillGroup from '../forms/PillGroup';
import SelectField from '../forms/SelectField';
import Section from '../layout/Section';
import PlateEditor from './PlateEditor';
import RegistrationGuide from './RegistrationGuide';

const convertToOption = ({ name, englishName }) => ({
  value: name,
  label: name,
  caption: englishName,
});

const Swatch = ({ color }) => <View style={[styles.swatch, { backgroundColor: color }]} />;

const MAKE_OPTIONS = VEHICLE_MAKES.map(convertToOption);
const COLOUR_OPTIONS = VEHICLE_COLOURS.map(({ name, englishName }) => ({
  value: name,
  label: name,
  picture: <Swatch color={VEHICLE_PAINTS[englishName].body} />,
}));
const USAGE_OPTIONS = VEHICLE_USAGES.map((usage) => ({
  value: usage,
  label: getText(`vehicles.usages.${usage}`),
}));

const VehicleFields = ({
  form: { control, getNextFieldProps },
  values,
  getCheckProps,
  setFieldValue,
}) => {
  const selectedMake = findCatalogueEntry(VEHICLE_MAKES, values.make);
  const suggestedMake = findMakeByVin(values.vin);
  const getFieldProps = (name) => ({ control, name, ...getCheckProps(name) });
  const changeMake = (make) => {
    const isModelOfPreviousMake =
      make !== values.make && findCatalogueEntry(selectedMake?.models ?? [], values.model);
    if (isModelOfPreviousMake) setFieldValue('model', '');
    setFieldValue('make', make);
  };

  return (
    <>
      <Section title={getText('vehicles.plate')}>
        <PlateEditor
          control={control}
          values={values}
          getCheckProps={getCheckProps}
          onChangeLetters={(letters) => setFieldValue('plateLetters', letters)}
        />
      </Section>
      <Section title={getText('vehicles.identifiers')}>
        <RegistrationGuide />
        <FormField {...getFieldProps('vin')} {...getNextFieldProps('sequenceNumber')} />
        <FormField {...getFieldProps('sequenceNumber')} />
      </Section>
      <Section title={getText('vehicles.description')}>
        {suggestedMake && suggestedMake !== selectedMake && (
          <Banner
            icon="scan"
            text={getText('vehicles.makeSuggestion', { make: suggestedMake.name })}
            actionLabel={getText('vehicles.useSuggestion')}
            onPress={() => changeMake(suggestedMake.name)}
          />
        )}
        <FormField
          {...getFieldProps('make')}
          component={SelectField}
          options={MAKE_OPTIONS}
          onChange={changeMake}
          allowsFreeText
        />
        <FormField
          {...getFieldProps('model')}
          component={SelectField}
          options={selectedMake?.models.map(convertToOption) ?? []}
          allowsFreeText
        />
        <FormField {...getFieldProps('year')} />
        <FormField
          {...getFieldProps('colour')}
          component={SelectField}
          options={COLOUR_OPTIONS}
          allowsFreeText
        />
        <FieldFrame label={getText('fields.usage')}>
          <FormField control={control} name="usage" component={PillGroup} options={USAGE_OPTIONS} />
        </FieldFrame>
      </Section>
      <Section title={getText('vehicles.extraDetails')} note={getText('common.optional')}>
        <FormField {...getFieldProps('valueSar')} hint={getText('vehicles.valueHint')} />
        <FormField {...getFieldProps('registrationExpiryDate')} />
      </Section>
    </>
  );
};

const styles = StyleSheet.create({
  swatch: {
    width: 24,
    height: 24,
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: COLORS.controlEdge,
  },
});

export default VehicleFields;
