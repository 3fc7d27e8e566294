import LoadState from '../feedback/LoadState';
import Screen from './Screen';
import ScrollBody from './ScrollBody';
import StackHeader from './StackHeader';

/** A detail screen whose record is still loading, failed to load or no longer exists. */
const PendingScreen = ({ title, error, reload, onBack }) => (
  <Screen header={<StackHeader title={title} onBack={onBack} />}>
    <ScrollBody>
      <LoadState error={error} onRetry={reload} />
    </ScrollBody>
  </Screen>
);

export default PendingScreen;
