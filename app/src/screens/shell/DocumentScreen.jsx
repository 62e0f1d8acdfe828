import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Pdf from 'react-native-pdf';
import Button from '../../components/common/Button';
import Empty from '../../components/common/Empty';
import Loaded from '../../components/common/Loaded';
import Screen from '../../components/common/Screen';
import { useText } from '../../hooks/useText';
import { fetchDocument, shareFile } from '../../services/documents';
import { colors, space } from '../../styles/tokens';

const DocumentScreen = ({ route: { params: document } }) => {
  const { t, language } = useText();
  const [unreadable, setUnreadable] = useState(false);
  const query = useQuery({
    queryKey: ['document', document, language],
    queryFn: () => fetchDocument(document),
    meta: { keep: false },
    staleTime: 'static',
    gcTime: 0,
  });
  const uri = query.data?.uri;
  const share = () => shareFile({ uri, type: 'application/pdf' });
  return (
    <Screen
      title={document.title}
      scroll={false}
      footer={uri && <Button icon="share-variant" title={t('common.share')} onPress={share} />}
    >
      {uri && !unreadable ? (
        <Pdf
          source={{ uri }}
          trustAllCerts={false}
          onError={() => setUnreadable(true)}
          style={styles.pdf}
        />
      ) : (
        <View style={styles.waiting}>
          <Loaded query={query}>
            {() => <Empty icon="file-alert-outline" title={t('states.unreadableDocument')} />}
          </Loaded>
        </View>
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  pdf: { flex: 1, backgroundColor: colors.inset },
  waiting: { padding: space.lg },
});

export default DocumentScreen;
