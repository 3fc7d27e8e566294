import { useWindowDimensions } from 'react-native';
import Screen from '../../components/layout/Screen';
import StackHeader from '../../components/layout/StackHeader';
import { getText } from '../../content';
import { SIZES } from '../../design-system/tokens';
import { ROUTES } from '../../navigation/routes';
import CaseWorkspace from './CaseWorkspace';

const ReviewCaseScreen = ({ navigation, route }) => {
  const isWide = useWindowDimensions().width >= SIZES.deskMinWidth;
  const returnToQueue = () => navigation.popTo(ROUTES.reviewDesk);
  return (
    <Screen
      isFullWidth={isWide}
      header={<StackHeader title={getText('review.caseTitle')} onBack={returnToQueue} />}
    >
      <CaseWorkspace
        isWide={isWide}
        applicationId={route.params.applicationId}
        onFinished={(applicationId) =>
          applicationId ? navigation.setParams({ applicationId }) : returnToQueue()
        }
      />
    </Screen>
  );
};

export default ReviewCaseScreen;
