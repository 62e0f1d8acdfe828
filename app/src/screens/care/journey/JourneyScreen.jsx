import { useApi, useApiList } from '../../../api/queries';
import { useThread } from '../../../components/chat/useThread';
import Button from '../../../components/common/Button';
import Empty from '../../../components/common/Empty';
import Loaded from '../../../components/common/Loaded';
import ReadOnlyNotice from '../../../components/common/ReadOnlyNotice';
import Screen from '../../../components/common/Screen';
import Section from '../../../components/common/Section';
import { useFamily } from '../../../hooks/useFamily';
import { useText } from '../../../hooks/useText';
import ChatRow from './ChatRow';
import InterventionCard from './InterventionCard';
import ProgramCard from './ProgramCard';

const Guidance = ({ title, items }) =>
  items.length > 0 && (
    <Section title={title}>
      {items.map(intervention => (
        <InterventionCard key={intervention.id} intervention={intervention} />
      ))}
    </Section>
  );

const JourneyScreen = () => {
  const { t } = useText();
  const { member } = useFamily();
  const programs = useApi('/programs', { memberId: member.id });
  const guidance = useApiList('/interventions', { memberId: member.id });
  const { thread } = useThread('care');
  const withState = read => guidance.items.filter(one => Boolean(one.acknowledgedAt) === read);

  return (
    <Screen title={t('journey.title')} switcher query={programs}>
      {({ items }) => (
        <>
          <ReadOnlyNotice member={member} />
          <Loaded query={guidance} rows={1}>
            {() => <Guidance title={t('journey.guidance')} items={withState(false)} />}
          </Loaded>
          <ChatRow unread={thread?.unread} />
          <Section title={t('journey.programs')}>
            {items.map(program => (
              <ProgramCard key={program.id} program={program} />
            ))}
            {!items.length && (
              <Empty
                icon="map-marker-path"
                title={t('journey.none')}
                hint={t('journey.noneHint')}
              />
            )}
          </Section>
          {guidance.items && <Guidance title={t('journey.pastGuidance')} items={withState(true)} />}
          {guidance.hasNextPage && (
            <Button
              small
              kind="plain"
              title={t('journey.older')}
              onPress={guidance.fetchNextPage}
            />
          )}
        </>
      )}
    </Screen>
  );
};

export default JourneyScreen;
