import { useNavigation } from '@react-navigation/native';
import { Image, StyleSheet, View } from 'react-native';
import Icon from '../../../../components/common/Icon';
import Press from '../../../../components/common/Press';
import Stack from '../../../../components/common/Stack';
import Text from '../../../../components/common/Text';
import { useText } from '../../../../hooks/useText';
import { colors, radius, space, TARGET } from '../../../../styles/tokens';
import { isPdf, useReceiptUri } from '../receiptSource';

const SIDE = 96;

const Thumbnail = ({ receipt, position, onRemove }) => {
  const { t } = useText();
  const navigation = useNavigation();
  const uri = useReceiptUri(receipt, { thumbnail: true }).data;
  const title = t('receipts.file', { position });
  return (
    <View>
      <Press
        label={t('receipts.view', { position })}
        onPress={() => navigation.navigate('Receipt', { receipt, title })}
        style={styles.tile}
      >
        <Icon name={isPdf(receipt) ? 'file-pdf-box' : 'image-outline'} size={36} color="muted" />
        {uri && !isPdf(receipt) && (
          <Image source={{ uri }} resizeMethod="resize" style={StyleSheet.absoluteFill} />
        )}
        <View style={styles.number}>
          <Text variant="caption" color="white">
            {position}
          </Text>
        </View>
      </Press>
      {onRemove && (
        <Press
          label={t('receipts.remove', { position })}
          onPress={() => onRemove(receipt)}
          style={styles.remove}
        >
          <View style={styles.cross}>
            <Icon name="close" size={16} color="white" />
          </View>
        </Press>
      )}
    </View>
  );
};

/** Receipts, numbered as the server's messages name them. With `onRemove`, each can be removed. */
const Thumbnails = ({ receipts, onRemove }) => (
  <Stack row wrap gap={10}>
    {receipts.map((receipt, index) => (
      <Thumbnail key={receipt.id} receipt={receipt} position={index + 1} onRemove={onRemove} />
    ))}
  </Stack>
);

const badge = { borderRadius: radius.pill, backgroundColor: colors.heading };

const styles = StyleSheet.create({
  tile: {
    width: SIDE,
    height: SIDE,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.inset,
  },
  number: { ...badge, position: 'absolute', bottom: 6, start: 6, paddingHorizontal: 7 },
  remove: {
    position: 'absolute',
    top: 0,
    end: 0,
    width: TARGET,
    height: TARGET,
    alignItems: 'flex-end',
    padding: space.xs,
  },
  cross: { ...badge, padding: space.xs },
});

export default Thumbnails;
