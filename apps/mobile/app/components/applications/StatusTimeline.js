import { StyleSheet, View } from 'react-native';
import { getText } from '../../content';
import { COLORS, RADII, SPACING, TONES } from '../../design-system/tokens';
import { formatDateTime } from '../../utils/timestamps';
import Card from '../base/Card/Card';
import Column from '../base/Column/Column';
import IconWell from '../base/IconWell/IconWell';
import Row from '../base/Row/Row';
import TitleBlock from '../base/TitleBlock/TitleBlock';

const NODE_SIZE = 24;

function listSteps({ status, events }) {
  const received = {
    state: 'done',
    title: getText('timeline.received'),
    caption: formatDateTime(events[0].at),
  };
  if (status === 'under_review') {
    return [
      received,
      {
        state: 'current',
        title: getText('timeline.reviewing'),
        caption: getText('timeline.reviewingCaption'),
      },
      {
        state: 'future',
        title: getText('timeline.decision'),
        caption: getText('timeline.decisionCaption'),
      },
    ];
  }
  return [
    received,
    {
      state: 'done',
      title: getText('timeline.reviewed'),
      caption: getText('timeline.reviewedCaption'),
    },
    {
      state: status === 'accepted' ? 'done' : 'rejected',
      title: getText(`timeline.outcomes.${status}`),
      caption: formatDateTime(events.at(-1).at),
    },
  ];
}

const Node = ({ state }) => {
  if (state === 'future') return <View style={styles.ring} />;
  if (state === 'current')
    return (
      <Column isCentered style={[styles.ring, styles.currentRing]}>
        <View style={styles.dot} />
      </Column>
    );
  const isDone = state === 'done';
  return (
    <IconWell
      icon={isDone ? 'check' : 'close'}
      size={NODE_SIZE}
      color="paper"
      backgroundColor={isDone ? COLORS.success : COLORS.danger}
      strokeWidth={3}
    />
  );
};

const StatusTimeline = ({ application }) => (
  <Card gap="none" role="list">
    {listSteps(application).map(({ state, title, caption }, index, steps) => {
      const isLast = index === steps.length - 1;
      return (
        <Row key={title} role="listitem" align="stretch">
          <View style={styles.track}>
            <Node state={state} />
            {!isLast && <View style={[styles.rail, state === 'done' && styles.doneRail]} />}
          </View>
          <Row style={[styles.text, !isLast && styles.spaced]}>
            <TitleBlock
              title={title}
              caption={caption}
              color={state === 'future' ? 'muted' : 'ink'}
            />
          </Row>
        </Row>
      );
    })}
  </Card>
);

const styles = StyleSheet.create({
  track: { alignItems: 'center' },
  ring: {
    width: NODE_SIZE,
    height: NODE_SIZE,
    borderWidth: 2,
    borderColor: COLORS.controlEdge,
    borderRadius: RADII.pill,
  },
  currentRing: { borderColor: COLORS.warning, backgroundColor: TONES.warning.tint },
  dot: { width: 10, height: 10, borderRadius: RADII.pill, backgroundColor: COLORS.warning },
  rail: { flex: 1, width: 2, backgroundColor: COLORS.line },
  doneRail: { backgroundColor: COLORS.success, opacity: 0.4 },
  text: { flex: 1 },
  spaced: { paddingBottom: SPACING.md },
});

export default StatusTimeline;
