import Thread from '../../components/chat/Thread';
import Button from '../../components/common/Button';
import Stack from '../../components/common/Stack';
import Text from '../../components/common/Text';
import { useText } from '../../hooks/useText';

const EXAMPLES = ['cover', 'claim', 'approval'];

const CompanionThread = ({ onLink }) => {
  const { t } = useText();
  const intro = send => (
    <Stack gap="sm">
      <Text color="label">{t('assistant.welcome')}</Text>
      {EXAMPLES.map(name => t(`assistant.examples.${name}`)).map(question => (
        <Button
          key={question}
          small
          kind="tinted"
          title={question}
          onPress={() => send(question)}
        />
      ))}
    </Stack>
  );
  return (
    <Thread kind="ai" intro={intro} placeholder={t('assistant.placeholder')} onLink={onLink} />
  );
};

export default CompanionThread;
