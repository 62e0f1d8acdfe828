import { LANGUAGES } from '@rafiq/rules/common/translations';
import { I18nextProvider } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { TextProvider, useText } from '../../hooks/useText';
import { i18n } from '../../i18n';
import Directed from '../common/Directed';

const FIXED = Object.fromEntries(LANGUAGES.map(lng => [lng, i18n.cloneInstance({ lng })]));

/** Gives its children the font, texts and direction of `language`, which need not be the app's. */
const InLanguage = ({ language, style, children }) => {
  const app = useText();
  return (
    <I18nextProvider i18n={FIXED[language ?? app.language]}>
      <TextProvider>
        <Directed style={[styles.fitted, style]}>{children}</Directed>
      </TextProvider>
    </I18nextProvider>
  );
};

const styles = StyleSheet.create({
  fitted: { flex: 0, flexBasis: 'auto' },
});

export default InLanguage;
