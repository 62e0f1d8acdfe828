import { useText } from '../../hooks/useText';
import { useQuestion } from '../../services/confirm';
import TopLayer from '../../services/TopLayer';
import Button from './Button';
import Sheet from './Sheet';
import Text from './Text';

const ConfirmHost = () => {
  const { t } = useText();
  const { question } = useQuestion();
  if (!question) return null;
  const { title, message, action, cancel = t('common.notNow'), destructive, answer } = question;
  return (
    <Sheet frame={TopLayer} title={title} onClose={() => answer(false)}>
      {Boolean(message) && <Text>{message}</Text>}
      <Button title={action} kind={destructive ? 'danger' : 'solid'} onPress={() => answer(true)} />
      <Button title={cancel} kind="tinted" onPress={() => answer(false)} />
    </Sheet>
  );
};

export default ConfirmHost;
