import { useApi } from '../../../api/queries';
import InLanguage from '../../../components/chat/InLanguage';
import Card from '../../../components/common/Card';
import Screen from '../../../components/common/Screen';
import Text from '../../../components/common/Text';
import { useText } from '../../../hooks/useText';
import ArticleBody from './ArticleBody';

/** The hub's own copy opens offline. Only an entry of the other language is fetched by itself. */
function useArticle(id) {
  const hub = useApi('/articles', { language: useText().language });
  const kept = hub.data?.items.find(article => article.id === id);
  const single = useApi(`/articles/${id}`, {}, { enabled: !kept && !hub.isPending });
  return kept ? { ...hub, data: kept } : single;
}

const ArticleScreen = ({ route }) => {
  const { t, date } = useText();
  const query = useArticle(route.params.id);
  return (
    <Screen title={t(`knowledge.kind.${query.data?.kind ?? 'article'}`)} query={query}>
      {({ lang, title, body, updatedAt }) => (
        <Card>
          <InLanguage language={lang}>
            <Text variant="title" heading>
              {title}
            </Text>
            <ArticleBody markdown={body} />
          </InLanguage>
          <Text variant="small">{t('knowledge.updated', { date: date(updatedAt) })}</Text>
        </Card>
      )}
    </Screen>
  );
};

export default ArticleScreen;
