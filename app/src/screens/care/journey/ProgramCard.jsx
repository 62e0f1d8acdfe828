import Card from '../../../components/common/Card';
import ProgressTrack from '../../../components/common/ProgressTrack';
import Stack from '../../../components/common/Stack';
import { useText } from '../../../hooks/useText';
import StepRow from './StepRow';
import { useTicks } from './useTicks';

const ProgramCard = ({ program }) => {
  const { t, local } = useText();
  const [steps, toggle] = useTicks(program.steps);
  const done = steps.filter(step => step.done).length;
  return (
    <Card>
      <ProgressTrack
        label={local(program)}
        value={t('journey.progress', { done, all: steps.length })}
        share={done / steps.length}
        tone={done === steps.length ? 'done' : 'primary'}
      />
      <Stack gap="sm">
        {steps.map(step => (
          <StepRow key={step.id} step={step} onToggle={toggle} />
        ))}
      </Stack>
    </Card>
  );
};

export default ProgramCard;
