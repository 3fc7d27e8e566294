import { getText } from '../../content';
import { SAUDI_CITIES } from '../../content/cities';
import FormField from '../forms/FormField';
import SelectField from '../forms/SelectField';

const CITY_OPTIONS = Object.entries(SAUDI_CITIES).map(([englishName, name]) => ({
  value: name,
  label: name,
  caption: englishName,
}));

const ProfileFields = ({ form: { control, getNextFieldProps } }) => (
  <>
    <FormField
      control={control}
      name="fullName"
      {...getNextFieldProps('nationalId')}
      hint={getText('fields.fullNameHint')}
    />
    <FormField control={control} name="nationalId" {...getNextFieldProps('mobile')} />
    <FormField control={control} name="mobile" {...getNextFieldProps('birthDate')} />
    <FormField control={control} name="birthDate" />
    <FormField
      control={control}
      name="city"
      component={SelectField}
      options={CITY_OPTIONS}
      allowsFreeText
    />
  </>
);

export default ProfileFields;
