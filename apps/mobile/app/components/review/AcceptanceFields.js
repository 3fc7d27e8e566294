import { StyleSheet } from 'react-native';
import { getText } from '../../content';
import { formatTerm } from '../../utils/timestamps';
import Row from '../base/Row/Row';
import Banner from '../feedback/Banner';
import FormField from '../forms/FormField';
import SelectField from '../forms/SelectField';
import InsurerLogo from '../policies/InsurerLogo';
import CoverageEditor from './CoverageEditor';

const AcceptanceFields = ({
  form: { control, getNextFieldProps },
  insurers,
  requestedStart,
  isBackdated,
}) => {
  const insurerOptions = (insurers.items ?? []).map((insurer) => ({
    value: insurer.id,
    label: insurer.name,
    picture: <InsurerLogo insurer={insurer} size={28} isCached={false} />,
  }));
  return (
    <>
      {insurers.error && (
        <Banner
          tone="danger"
          text={getText('review.insurersFailed')}
          actionLabel={getText('common.retry')}
          onPress={insurers.reload}
        />
      )}
      {insurers.items?.length === 0 && (
        <Banner tone="warning" text={getText('review.noInsurers')} />
      )}
      <FormField
        control={control}
        name="insurerId"
        component={SelectField}
        options={insurerOptions}
      />
      <FormField control={control} name="policyNumber" {...getNextFieldProps('premiumSar')} />
      <Row align="flex-start">
        <FormField
          control={control}
          name="premiumSar"
          {...getNextFieldProps('deductibleSar')}
          hint={getText('review.premiumHint')}
          style={styles.amount}
        />
        <FormField
          control={control}
          name="deductibleSar"
          hint={getText('review.deductibleHint')}
          style={styles.amount}
        />
      </Row>
      <Banner
        tone="neutral"
        icon="calendar"
        text={getText('review.resultingTerm', { term: formatTerm(requestedStart) })}
      />
      {isBackdated && <Banner tone="warning" text={getText('warnings.start_date_passed')} />}
      <CoverageEditor control={control} />
    </>
  );
};

const styles = StyleSheet.create({
  amount: { flex: 1 },
});

export default AcceptanceFields;
