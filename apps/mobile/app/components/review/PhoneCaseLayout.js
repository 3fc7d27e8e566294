import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { getText } from '../../content';
import Button from '../base/Button/Button';
import Column from '../base/Column/Column';
import ButtonRow from '../layout/ButtonRow';
import Footer from '../layout/Footer';
import InlineSheet from '../layout/InlineSheet';
import ClosedCaseNotice from './ClosedCaseNotice';

const PhoneCaseLayout = ({ application, canDecide, details, decisionPanel, onChooseDecision }) => {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isDeciding = canDecide && isSheetOpen;

  const openSheet = (decision) => {
    onChooseDecision(decision);
    setIsSheetOpen(true);
  };

  return (
    <>
      <Column isFlexible style={isDeciding && styles.hidden}>
        {details}
        <Footer>
          {canDecide ? (
            <ButtonRow>
              <Button
                icon="check"
                label={getText('review.decisions.accept.name')}
                onPress={() => openSheet('accept')}
              />
              <Button
                variant="secondary"
                icon="close"
                label={getText('review.decisions.reject.name')}
                onPress={() => openSheet('reject')}
              />
            </ButtonRow>
          ) : (
            <ClosedCaseNotice application={application} />
          )}
        </Footer>
      </Column>
      {isDeciding && (
        <InlineSheet title={getText('review.decision')} onClose={() => setIsSheetOpen(false)}>
          {decisionPanel}
        </InlineSheet>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  hidden: { display: 'none' },
});

export default PhoneCaseLayout;
