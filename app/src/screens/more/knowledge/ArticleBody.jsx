import { isSafeLink } from '@rafiq/rules/knowledge/links';
import { Text as NativeText, View } from 'react-native';
import Markdown, { MarkdownIt } from 'react-native-markdown-display';
import { followLink } from '../../../components/chat/followLink';
import Text from '../../../components/common/Text';
import { useText } from '../../../hooks/useText';
import { colors, fontOf, space } from '../../../styles/tokens';

const HEADINGS = [1, 2, 3, 4, 5, 6].map(level => `heading${level}`);

// Any other link stays as it was written, and does nothing.
const PARSER = Object.assign(MarkdownIt({ typographer: true }), { validateLink: isSafeLink });

const link = ({ key, attributes }, children) => (
  <NativeText key={key} role="link" onPress={() => followLink(attributes.href)}>
    {children}
  </NativeText>
);

const heading = ({ key }, children, parents, styles) => (
  <View key={key} accessible role="heading" style={styles._VIEW_SAFE_heading1}>
    {children}
  </View>
);

// Pictures are left out: loading one would tell its host what the member reads.
const RULES = {
  link,
  blocklink: link,
  image: () => null,
  textgroup: ({ key }, children, parents, styles) => (
    <Text key={key} style={styles.textgroup}>
      {children}
    </Text>
  ),
  ...Object.fromEntries(HEADINGS.map(name => [name, heading])),
};

function stylesFor(language) {
  const face = variant => ({ fontWeight: 'normal', ...fontOf(variant, language) });
  const headingStyle = {
    ...face('row'),
    color: colors.heading,
    marginTop: space.md,
    marginBottom: space.xs,
  };
  return {
    body: { ...face('body'), color: colors.body },
    textgroup: { flexShrink: 1 },
    strong: face('strong'),
    link: { color: colors.primary, textDecorationLine: 'underline' },
    list_item: { marginBottom: space.xs },
    ...Object.fromEntries(HEADINGS.map(name => [name, headingStyle])),
  };
}

const ArticleBody = ({ markdown }) => (
  <Markdown markdownit={PARSER} rules={RULES} style={stylesFor(useText().language)}>
    {markdown}
  </Markdown>
);

export default ArticleBody;
