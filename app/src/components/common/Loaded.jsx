import { useText } from '../../hooks/useText';
import Empty from './Empty';
import Notice from './Notice';
import Skeleton from './Skeleton';

/** A query's loading, error and offline states. `children` is a function of its data. */
const Loaded = ({ query: { data, error, isFetching, refetch }, rows, children }) => {
  const { t } = useText();
  const retry = { title: t('common.retry'), icon: 'refresh', onPress: refetch };
  const gone = error?.status === 404;
  if (data !== undefined && !gone) {
    return (
      <>
        {error?.status >= 500 && (
          <Notice tone="warning" title={t('states.stale')} message={error.message} action={retry} />
        )}
        {children(data)}
      </>
    );
  }
  if (!error || isFetching) return <Skeleton rows={rows} />;
  const offline = error.status === 0;
  return (
    <Empty
      icon={offline ? 'cloud-off-outline' : 'alert-circle-outline'}
      tone={offline ? 'neutral' : 'error'}
      title={t(offline ? 'states.offline' : 'states.failed')}
      hint={offline ? t('states.offlineHint') : error.message}
      action={gone ? undefined : retry}
    />
  );
};

export default Loaded;
