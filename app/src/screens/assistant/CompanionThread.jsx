import Thread from '../../components/chat/Thread';
import Button from '../../components/common/Button';
import Card from '../../components/common/Card';
import Stack from '../../components/common/Stack';
import Text from '../../components/common/Text';
import Headline from '../../components/records/Headline';
import { useText } from '../../hooks/useText';

const EXAMPLES = ['cover', 'claim', 'approval'];

const CompanionThread = ({ onLink }) => {
  const { t } = useText();
  const intro = send => (
    <Stack gap="sm">
      <Card>
        <Headline icon="creation" tone="underway">
          <Text variant="row">{t('assistant.hello')}</Text>
        </Headline>
        <Text color="label">{t('assistant.welcome')}</Text>
      </Card>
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
