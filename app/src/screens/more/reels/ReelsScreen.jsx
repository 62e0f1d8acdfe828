import { useIsFocused } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useApiList } from '../../../api/queries';
import Empty from '../../../components/common/Empty';
import Screen from '../../../components/common/Screen';
import { useText } from '../../../hooks/useText';
import Reel from './Reel';

const Feed = ({ query: { items, hasNextPage, isFetching, fetchNextPage }, height }) => {
  const list = useRef();
  const focused = useIsFocused();
  const [current, setCurrent] = useState(0);
  // Reels start silent, since they are often opened in a waiting room.
  const [muted, setMuted] = useState(true);
  const renderItem = ({ item, index }) => (
    <Reel
      reel={item}
      height={height}
      near={Math.abs(index - current) <= 1}
      playing={focused && index === current}
      muted={muted}
      onMute={() => setMuted(!muted)}
      onNext={index + 1 < items.length && (() => list.current.scrollToIndex({ index: index + 1 }))}
    />
  );
  return (
    <FlatList
      ref={list}
      data={items}
      renderItem={renderItem}
      getItemLayout={(_, index) => ({ index, length: height, offset: height * index })}
      pagingEnabled
      showsVerticalScrollIndicator={false}
      initialNumToRender={2}
      windowSize={3}
      onScroll={({ nativeEvent }) => setCurrent(Math.round(nativeEvent.contentOffset.y / height))}
      scrollEventThrottle={50}
      onEndReached={() => hasNextPage && !isFetching && fetchNextPage()}
    />
  );
};

const ReelsScreen = () => {
  const { t, language } = useText();
  const query = useApiList('/reels', { lang: language });
  const [height, setHeight] = useState(0);
  const any = query.items?.length > 0;
  return (
    <Screen title={t('reels.title')} query={query} scroll={!any}>
      {() =>
        any ? (
          <View style={styles.fill} onLayout={event => setHeight(event.nativeEvent.layout.height)}>
            {height > 0 && <Feed query={query} height={height} />}
          </View>
        ) : (
          <Empty icon="play-box-outline" title={t('reels.none')} hint={t('reels.noneHint')} />
        )
      }
    </Screen>
  );
};

const styles = StyleSheet.create({ fill: { flex: 1 } });

export default ReelsScreen;
