import { INSURANCE_TYPES } from '@mizalla/rules/constants';
import { parseRequestedStart } from '@mizalla/rules/date-fields';
import { formatDate } from '@mizalla/rules/formatting';
import { parseVehicleValue } from '@mizalla/rules/money-fields';
import { findOverlappingPolicy, getStartDateRange } from '@mizalla/rules/policy-dates';
import { useState } from 'react';
import Button from '../../components/base/Button/Button';
import Column from '../../components/base/Column/Column';
import Banner from '../../components/feedback/Banner';
import { getFieldPreset } from '../../components/forms/fieldPresets';
import MonthGrid from '../../components/forms/MonthGrid';
import SheetField from '../../components/forms/SheetField';
import TextField from '../../components/forms/TextField';
import Footer from '../../components/layout/Footer';
import ScrollBody from '../../components/layout/ScrollBody';
import InsuranceTypeCard from '../../components/wizard/InsuranceTypeCard';
import StepHeading from '../../components/wizard/StepHeading';
import { getErrorText, getText } from '../../content';
import { ROUTES } from '../../navigation/routes';
import {
  findTermsBlocker,
  getVehicleValueText,
  needsVehicleValue,
} from '../../utils/draftBlockers';
import { formatVehicleTitle } from '../../utils/labels';

const StartDateField = ({
  wizard: { vehicle, requestedStart, suggestedStart, today, changeDraft },
}) => {
  const range = getStartDateRange(today);
  const { error: errorCode } = parseRequestedStart(requestedStart, { today });
  const overlappingPolicy = findOverlappingPolicy(vehicle.policies, requestedStart);
  const changeStart = (date) => changeDraft({ requestedStart: date });
  return (
    <>
      <SheetField
        label={getText('fields.requestedStart')}
        icon="calendar"
        displayValue={formatDate(requestedStart)}
        error={errorCode && getErrorText({ code: errorCode })}
        hint={getText(
          requestedStart === suggestedStart ? 'wizard.startAfterCover' : 'wizard.startRange',
          { date: formatDate(range.maxDate) },
        )}
        onChange={changeStart}
        renderPicker={(onSelect) => (
          <MonthGrid value={requestedStart} {...range} onSelect={onSelect} />
        )}
      />
      {overlappingPolicy && (
        <Banner
          tone="warning"
          text={getText('wizard.alreadyCovered', { date: formatDate(overlappingPolicy.endDate) })}
          actionLabel={getText('wizard.startAfterEnd')}
          onPress={suggestedStart && (() => changeStart(suggestedStart))}
        />
      )}
    </>
  );
};

const TypeStep = ({ wizard, navigation }) => {
  const { draft, vehicle, changeDraft } = wizard;
  const [hasTriedNext, setHasTriedNext] = useState(false);
  const blocker = findTermsBlocker(wizard);
  const valueText = getVehicleValueText(wizard);
  const valueErrorCode = hasTriedNext ? parseVehicleValue(valueText).error : undefined;

  return (
    <>
      <ScrollBody>
        <StepHeading
          title={getText('wizard.typeTitle')}
          caption={getText('wizard.forVehicle', { vehicle: formatVehicleTitle(vehicle) })}
          rejectionReason={draft.rejectionReason}
        />
        {INSURANCE_TYPES.map((type) => (
          <Column key={type} gap="sm">
            <InsuranceTypeCard
              type={type}
              isSelected={type === draft.type}
              openApplication={vehicle.openApplications.find(
                (application) => application.type === type,
              )}
              onSelect={() => changeDraft({ type })}
              onOpenApplication={(applicationId) =>
                navigation.navigate(ROUTES.applicationDetail, { applicationId })
              }
            />
            {type === draft.type && needsVehicleValue(wizard) && (
              <TextField
                {...getFieldPreset('valueSar')}
                value={valueText}
                hint={getText('wizard.valueHint')}
                error={valueErrorCode && getErrorText({ code: valueErrorCode })}
                onChange={(valueSar) => changeDraft({ valueSar })}
              />
            )}
          </Column>
        ))}
        <StartDateField wizard={wizard} />
      </ScrollBody>
      <Footer note={getText('wizard.draftSaved')} error={hasTriedNext && blocker?.text}>
        <Button
          label={getText('common.next')}
          onPress={() => (blocker ? setHasTriedNext(true) : navigation.navigate('documents'))}
        />
      </Footer>
    </>
  );
};

export default TypeStep;
