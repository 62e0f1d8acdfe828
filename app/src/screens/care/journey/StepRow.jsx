import { StyleSheet } from 'react-native';
import { followLink } from '../../../components/chat/followLink';
import Icon from '../../../components/common/Icon';
import IconButton from '../../../components/common/IconButton';
import Press from '../../../components/common/Press';
import Stack from '../../../components/common/Stack';
import Text from '../../../components/common/Text';
import NotSent from '../../../components/records/NotSent';
import { useAction } from '../../../hooks/useAction';
import { useFamily } from '../../../hooks/useFamily';
import { useText } from '../../../hooks/useText';
import { space, TARGET } from '../../../styles/tokens';

const StepRow = ({ step, onToggle }) => {
  const { t, local, date } = useText();
  const { member, today } = useFamily();
  const [toggle] = useAction(() => onToggle(step));
  const { done, dueDate, link } = step;
  const title = local(step, 'title');
  const late = dueDate < today;
  const when = dueDate === today ? 'dueToday' : late ? 'late' : 'due';
  return (
    <Stack row gap={0}>
      <Press
        role="checkbox"
        aria-checked={done}
        disabled={member.readOnly}
        onPress={toggle}
        style={styles.tick}
      >
        <Icon
          name={done ? 'check-circle' : 'checkbox-blank-circle-outline'}
          size={26}
          color={done ? 'success' : 'outline'}
        />
        <Stack grow gap={0}>
          <Text color={done ? 'muted' : 'heading'}>{title}</Text>
          {Boolean(dueDate) && !done && (
            <Text variant="small" color={late ? 'warning' : 'label'}>
              {t(`journey.${when}`, { date: date(dueDate, 'dayMonth') })}
            </Text>
          )}
          {step.unsent && <NotSent offlineOnly />}
        </Stack>
      </Press>
      {Boolean(link) && !done && (
        <IconButton
          icon="chevron-right"
          color="primary"
          label={t('journey.go', { title })}
          onPress={() => followLink(link)}
        />
      )}
    </Stack>
  );
};

const styles = StyleSheet.create({
  tick: { flex: 1, minHeight: TARGET, flexDirection: 'row', alignItems: 'center', gap: space.md },
});

export default StepRow;
