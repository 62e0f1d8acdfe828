import { searchOver } from '@rafiq/rules/knowledge/search';
import { useDeferredValue, useMemo, useState } from 'react';
import { useApi } from '../../../api/queries';
import ListScreen from '../../../components/common/ListScreen';
import Row from '../../../components/common/Row';
import Segmented from '../../../components/common/Segmented';
import SearchField from '../../../components/form/SearchField';
import { useText } from '../../../hooks/useText';
import { openLink } from '../../../navigation/links';

const ICONS = { faq: 'help-circle-outline', article: 'text-box-outline' };

const KnowledgeScreen = () => {
  const { t, language } = useText();
  const query = useApi('/articles', { language });
  const [kind, setKind] = useState('faq');
  const [typed, setTyped] = useState('');
  const words = useDeferredValue(typed.trim());
  const all = query.data?.items;
  const searching = Boolean(words);
  const search = useMemo(() => searching && all && searchOver(all), [all, searching]);
  const items = search
    ? search(words).map(({ article }) => article)
    : all?.filter(one => one.kind === kind);

  return (
    <ListScreen
      title={t('knowledge.title')}
      query={query}
      items={items}
      header={
        <>
          <SearchField label={t('knowledge.search')} value={typed} onChange={setTyped} />
          {!searching && (
            <Segmented
              label={t('knowledge.show')}
              options={Object.keys(ICONS).map(value => ({
                value,
                label: t(`knowledge.list.${value}`),
              }))}
              value={kind}
              onChange={setKind}
            />
          )}
        </>
      }
      renderItem={article => (
        <Row
          icon={ICONS[article.kind]}
          title={article.title}
          onPress={() => openLink(`rafiq://articles/${article.id}`)}
        />
      )}
      empty={{
        icon: 'book-search-outline',
        title: t(searching ? 'common.noMatch' : 'knowledge.none'),
        hint: t('knowledge.noneHint'),
        action: { title: t('assistant.title'), onPress: () => openLink('rafiq://assistant') },
      }}
    />
  );
};

export default KnowledgeScreen;
