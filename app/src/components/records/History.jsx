import { useText } from '../../hooks/useText';
import Card from '../common/Card';
import Timeline from '../common/Timeline';

/** A record's `timeline` as a card. `looks` are by event, and `describe` gives a step's words. */
const History = ({ timeline, looks, describe }) => (
  <Card title={useText().t('records.history')} icon="history">
    <Timeline
      steps={timeline.map(step => ({ ...looks[step.event], at: step.at, ...describe(step) }))}
    />
  </Card>
);

export default History;
