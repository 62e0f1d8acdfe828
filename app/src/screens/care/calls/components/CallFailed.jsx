import Button from '../../../../components/common/Button';
import Icon from '../../../../components/common/Icon';
import { useText } from '../../../../hooks/useText';
import Stage from './Stage';

const CallFailed = ({ title, message, onRetry, onCallback, children }) => {
  const { t } = useText();
  return (
    <Stage
      badge={<Icon name="video-off-outline" size={48} color="white" />}
      title={title}
      message={message}
    >
      {children}
      <Button icon="refresh" title={t('common.retry')} onPress={onRetry} />
      <Button
        kind="ghost"
        icon="phone-incoming-outline"
        title={t('call.callback')}
        onPress={onCallback}
      />
    </Stage>
  );
};

export default CallFailed;
