import { StyleSheet } from 'react-native';
import { getText } from '../../content';
import AppText from '../base/AppText/AppText';
import Column from '../base/Column/Column';
import ProgressBar from '../base/ProgressBar/ProgressBar';
import Row from '../base/Row/Row';

const TermProgress = ({
  term: { state, color, daysText, dateText, remainingFraction },
  showsDate = true,
}) => (
  <Column gap="xxs">
    <Row isSpread style={styles.texts}>
      {daysText && (
        <AppText variant="strong" color={color}>
          {daysText}
        </AppText>
      )}
      {showsDate && (
        <AppText variant="caption" color="muted">
          {dateText}
        </AppText>
      )}
    </Row>
    {state === 'active' && (
      <ProgressBar
        fraction={remainingFraction}
        color={color}
        label={getText('policies.termRemaining')}
      />
    )}
  </Column>
);

const styles = StyleSheet.create({
  texts: { rowGap: 0 },
});

export default TermProgress;
