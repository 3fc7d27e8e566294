import { formatTime } from '@mizalla/rules/formatting';
import { useContext } from 'react';
import { StyleSheet } from 'react-native';
import { getText } from '../../content';
import { SPACING } from '../../design-system/tokens';
import { formatDay } from '../../utils/timestamps';
import { ConnectionContext } from '../contexts';
import Banner from './Banner';

const OfflineBanner = () => {
  const { isOffline, lastSyncedAt } = useContext(ConnectionContext);
  if (!isOffline) return null;
  const text = lastSyncedAt
    ? getText('common.offlineSince', {
        date: formatDay(lastSyncedAt),
        time: formatTime(lastSyncedAt),
      })
    : getText('common.offline');
  return <Banner tone="neutral" icon="offline" text={text} style={styles.banner} />;
};

const styles = StyleSheet.create({
  banner: { marginHorizontal: SPACING.md, marginVertical: SPACING.xxs },
});

export default OfflineBanner;
