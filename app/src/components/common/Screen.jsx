import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePage } from '../../hooks/usePage';
import { colors, space } from '../../styles/tokens';
import Header from './Header';
import Loaded from './Loaded';
import OfflineBanner from './OfflineBanner';

/**
 * A page: header, offline banner, scrolling content and a `footer` that stays above the keyboard.
 * With a `query` it pulls to refresh and dates its data; `children` may then be a function of that
 * data. `onPull` replaces what a pull fetches.
 * `switcher` shows the person switcher. With `scroll={false}` the content fills the page.
 */
const Screen = ({ query, scroll = true, scrollRef, footer, onPull, children, ...header }) => {
  const { inTabs, padding, refreshControl } = usePage(onPull);
  const { bottom } = useSafeAreaInsets();
  const content =
    typeof children === 'function' ? <Loaded query={query}>{children}</Loaded> : children;
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.page}>
      <Header inTabs={inTabs} {...header} />
      <OfflineBanner fetchedAt={query?.dataUpdatedAt} />
      {scroll ? (
        <ScrollView
          ref={scrollRef}
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          refreshControl={query && refreshControl}
          contentContainerStyle={[styles.content, padding]}
        >
          {content}
        </ScrollView>
      ) : (
        <View style={styles.fill}>{content}</View>
      )}
      {Boolean(footer) && (
        <View style={[styles.footer, { paddingBottom: space.md + bottom }]}>{footer}</View>
      )}
    </KeyboardAvoidingView>
  );
};

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  fill: { flex: 1 },
  content: { gap: space.lg },
  footer: {
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingTop: space.md,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
});

export default Screen;
