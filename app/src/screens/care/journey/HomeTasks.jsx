import Card from '../../../components/common/Card';
import Row from '../../../components/common/Row';
import Section from '../../../components/common/Section';
import { useText } from '../../../hooks/useText';
import { openLink } from '../../../navigation/links';
import ChatRow from './ChatRow';
import StepRow from './StepRow';
import { useTicks } from './useTicks';

const MAX_SHOWN = 4;
const openJourney = () => openLink('rafiq://journey');

const HomeTasks = ({ home: { tasks, openInterventions, unreadCareMessages } }) => {
  const { t } = useText();
  const [steps, toggle] = useTicks(tasks);
  if (!steps.length && !openInterventions && !unreadCareMessages) return null;
  // In a long list the ticked ones make room, or they would hide what is still to do.
  const shown = steps.length > MAX_SHOWN ? [...steps].sort((a, b) => a.done - b.done) : steps;
  return (
    <Section
      title={t('journey.today')}
      action={{ title: t('journey.title'), onPress: openJourney }}
    >
      {openInterventions > 0 && (
        <Row
          icon="clipboard-text-outline"
          tone="waiting"
          title={t('journey.guidance')}
          subtitle={t('journey.toRead', { number: openInterventions })}
          onPress={openJourney}
        />
      )}
      {unreadCareMessages > 0 && <ChatRow unread={unreadCareMessages} />}
      {steps.length > 0 && (
        <Card>
          {shown.slice(0, MAX_SHOWN).map(step => (
            <StepRow key={step.id} step={step} onToggle={toggle} />
          ))}
        </Card>
      )}
    </Section>
  );
};

export default HomeTasks;
