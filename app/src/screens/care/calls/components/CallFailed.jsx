import Button from '../../../../components/common/Button';
import Icon from '../../../../components/common/Icon';
import { askForCall } from '../../../../components/records/askForCall';
import { useText } from '../../../../hooks/useText';
import Stage from './Stage';

const CallFailed = ({ title, message, onRetry, about, children }) => {
  const { t } = useText();
  return (
    <Stage
      badge={<Icon name="video-off-outline" size={48} color="white" />}
      title={title}
      message={message}
    >
      {children}
      <Button icon="refresh" title={t('common.retry')} onPress={onRetry} />
      <Button kind="ghost" {...askForCall(t, about)} />
    </Stage>
  );
};

export default CallFailed;
