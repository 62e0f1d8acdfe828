import { useState } from 'react';
import { Image, ScrollView, StyleSheet, View } from 'react-native';
import Pdf from 'react-native-pdf';
import Button from '../../../components/common/Button';
import Empty from '../../../components/common/Empty';
import Loaded from '../../../components/common/Loaded';
import Screen from '../../../components/common/Screen';
import { useText } from '../../../hooks/useText';
import { colors } from '../../../styles/tokens';
import { isPdf, useReceiptUri } from './receiptSource';

const ZOOM = 2.5;

const Photo = ({ uri, label, scale, onError }) => {
  const [room, setRoom] = useState({ width: 0, height: 0 });
  return (
    <View style={styles.stage} onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout)}>
      <ScrollView tabIndex={0} maximumZoomScale={4}>
        <ScrollView horizontal tabIndex={0}>
          <Image
            alt={label}
            aria-label={label}
            source={{ uri }}
            resizeMode="contain"
            onError={onError}
            style={{ width: room.width * scale, height: room.height * scale }}
          />
        </ScrollView>
      </ScrollView>
    </View>
  );
};

const ReceiptScreen = ({
  route: {
    params: { receipt, title },
  },
}) => {
  const { t } = useText();
  const query = useReceiptUri(receipt);
  const [zoomed, setZoomed] = useState(false);
  const [unreadable, setUnreadable] = useState(false);
  const fail = () => setUnreadable(true);

  function draw(uri) {
    if (unreadable) {
      return (
        <Empty icon="file-alert-outline" title={t('receipts.noPreview')} hint={receipt.name} />
      );
    }
    return isPdf(receipt) ? (
      <Pdf source={{ uri }} trustAllCerts={false} onError={fail} style={styles.stage} />
    ) : (
      <Photo uri={uri} label={title} scale={zoomed ? ZOOM : 1} onError={fail} />
    );
  }

  const zoom = Boolean(query.data) && !unreadable && !isPdf(receipt) && (
    <Button
      kind="tinted"
      icon={zoomed ? 'magnify-minus-outline' : 'magnify-plus-outline'}
      title={t(zoomed ? 'receipts.zoomOut' : 'receipts.zoomIn')}
      onPress={() => setZoomed(!zoomed)}
    />
  );
  return (
    <Screen title={title} scroll={false} footer={zoom}>
      <Loaded query={query}>{draw}</Loaded>
    </Screen>
  );
};

const styles = StyleSheet.create({
  stage: { flex: 1, backgroundColor: colors.call },
});

export default ReceiptScreen;
