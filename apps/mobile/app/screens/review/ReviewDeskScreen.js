import { useCallback, useEffect, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import SignOutDialog from '../../components/account/SignOutDialog';
import Logo from '../../components/artwork/Logo';
import Button from '../../components/base/Button/Button';
import IconButton from '../../components/base/IconButton/IconButton';
import Row from '../../components/base/Row/Row';
import Tag from '../../components/base/Tag/Tag';
import EmptyState from '../../components/feedback/EmptyState';
import Screen from '../../components/layout/Screen';
import TabHeader from '../../components/layout/TabHeader';
import { getText } from '../../content';
import { COLORS, SIZES, SPACING } from '../../design-system/tokens';
import { useAccountActions } from '../../hooks/account/useAccountActions';
import { usePendingCases } from '../../hooks/review/useReviewQueue';
import { useUser } from '../../hooks/useStoreValues';
import { ROUTES } from '../../navigation/routes';
import CaseWorkspace from './CaseWorkspace';
import QueuePane from './QueuePane';

const WideDesk = ({ selectedId, onSelect, onOpenTab }) => {
  const user = useUser();
  const { signOutConfirmation } = useAccountActions();
  const [finishedCaseCount, setFinishedCaseCount] = useState(0);
  const { firstCaseId } = usePendingCases();

  // The selection is stored, so that changes in the queue never swap the case being read.
  useEffect(() => {
    if (!selectedId && firstCaseId) onSelect(firstCaseId);
  }, [selectedId, firstCaseId, onSelect]);

  const openNextCase = (applicationId) => {
    // As the queue pane's key, this clears its search and filter.
    setFinishedCaseCount(finishedCaseCount + 1);
    onSelect(applicationId);
  };

  const header = (
    <Row isSpread style={styles.topBar}>
      <Row>
        <Logo size={36} />
        <Tag label={getText('review.title')} />
      </Row>
      <Row gap="md">
        <Button
          isSmall
          variant="text"
          icon="home"
          label={getText('review.home')}
          onPress={() => onOpenTab(ROUTES.vehicles)}
        />
        <Button
          isSmall
          variant="secondary"
          icon="user"
          label={user.fullName}
          aria-label={`${getText('account.title')}، ${user.fullName}`}
          onPress={() => onOpenTab(ROUTES.account)}
        />
        <IconButton
          icon="signOut"
          label={getText('account.signOut')}
          onPress={signOutConfirmation.askConfirmation}
        />
      </Row>
    </Row>
  );

  return (
    <Screen isFullWidth header={header}>
      <View style={styles.panes}>
        <View style={styles.queuePane}>
          <QueuePane key={finishedCaseCount} selectedId={selectedId} onSelect={onSelect} />
        </View>
        {selectedId ? (
          <CaseWorkspace isWide applicationId={selectedId} onFinished={openNextCase} />
        ) : (
          <EmptyState
            icon="inbox"
            title={getText('review.noCaseTitle')}
            message={getText('review.noCaseMessage')}
          />
        )}
      </View>
      <SignOutDialog {...signOutConfirmation.dialog} />
    </Screen>
  );
};

const ReviewDeskScreen = ({ navigation, route }) => {
  const isWide = useWindowDimensions().width >= SIZES.deskMinWidth;
  const selectCase = useCallback(
    (applicationId) => navigation.setParams({ applicationId }),
    [navigation],
  );
  const openTab = (screen) => navigation.navigate(ROUTES.home, { screen }, { pop: true });

  if (isWide)
    return (
      <WideDesk
        selectedId={route.params?.applicationId}
        onSelect={selectCase}
        onOpenTab={openTab}
      />
    );
  return (
    <Screen
      header={
        <TabHeader title={getText('review.title')}>
          <IconButton
            variant="paper"
            icon="home"
            label={getText('review.home')}
            onPress={() => openTab(ROUTES.vehicles)}
          />
          <IconButton
            variant="paper"
            icon="user"
            label={getText('account.title')}
            onPress={() => openTab(ROUTES.account)}
          />
        </TabHeader>
      }
    >
      <QueuePane
        onSelect={(applicationId) => navigation.navigate(ROUTES.reviewCase, { applicationId })}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  topBar: {
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderBottomWidth: 1,
    borderColor: COLORS.line,
    backgroundColor: COLORS.paper,
  },
  panes: { flex: 1, flexDirection: 'row' },
  queuePane: { width: 304, paddingTop: SPACING.sm, borderEndWidth: 1, borderColor: COLORS.line },
});

export default ReviewDeskScreen;
