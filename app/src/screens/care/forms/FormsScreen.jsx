import { isAnswered } from '@rafiq/rules/forms/schemas';
import { useApiList } from '../../../api/queries';
import Card from '../../../components/common/Card';
import ListScreen from '../../../components/common/ListScreen';
import Pill from '../../../components/common/Pill';
import ProgressTrack from '../../../components/common/ProgressTrack';
import Text from '../../../components/common/Text';
import Headline from '../../../components/records/Headline';
import NotSent from '../../../components/records/NotSent';
import { useFamily } from '../../../hooks/useFamily';
import { useText } from '../../../hooks/useText';
import { openLink } from '../../../navigation/links';
import { useFormProgress } from './formWrites';

const TONES = { new: 'waiting', started: 'underway', submitted: 'done' };

const openFirst = (a, b) => (b.status === 'draft') - (a.status === 'draft');

const FormCard = ({ form }) => {
  const { t, date, local } = useText();
  const { today } = useFamily();
  const { answers, final, unsent } = useFormProgress(form);
  const [done, all] = [Object.values(answers).filter(isAnswered).length, form.fields.length];
  const stage = (final && 'submitted') || (done ? 'started' : 'new');
  const waiting = final && unsent && !form.submittedAt;
  const tone = waiting ? 'waiting' : TONES[stage];
  const overdue = form.dueDate < today;
  return (
    <Card strip={tone} onPress={() => openLink(`rafiq://forms/${form.id}`)}>
      <Headline icon="clipboard-text-outline" tone={tone}>
        <Text variant="row">{local(form, 'title')}</Text>
        {form.submittedAt && (
          <Text variant="small">{t('forms.sentOn', { date: date(form.submittedAt) })}</Text>
        )}
        {!final && form.dueDate && (
          <Text variant="small" color={overdue ? 'refused' : 'label'}>
            {t(overdue ? 'forms.overdue' : 'forms.due', { date: date(form.dueDate) })}
          </Text>
        )}
        {waiting ? <NotSent /> : <Pill tone={tone} label={t(`forms.stage.${stage}`)} />}
      </Headline>
      {stage === 'started' && (
        <ProgressTrack
          label={t('forms.answered')}
          value={t('forms.progress', { done, all })}
          share={done / all}
        />
      )}
    </Card>
  );
};

const FormsScreen = () => {
  const { t } = useText();
  const { member } = useFamily();
  const query = useApiList('/forms', { memberId: member.id });
  return (
    <ListScreen
      title={t('forms.title')}
      switcher
      query={query}
      items={query.items && [...query.items].sort(openFirst)}
      renderItem={form => <FormCard form={form} />}
      empty={{ icon: 'clipboard-check-outline', title: t('forms.none'), hint: t('forms.noneHint') }}
    />
  );
};

export default FormsScreen;
