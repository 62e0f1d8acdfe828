// react-native-web, with the phone's text size, which it lacks. The size is read at launch.
import {
  StyleSheet,
  Text as WebText,
  TextInput as WebTextInput,
  useWindowDimensions as useWebDimensions,
} from 'react-native-web';
import { phone } from './phone';

export * from 'react-native-web';

const { fontScale } = phone.settings;

function scaled(Plain) {
  if (fontScale === 1) return Plain;
  return function Scaled({ allowFontScaling = true, maxFontSizeMultiplier, style, ...rest }) {
    const times = allowFontScaling ? Math.min(fontScale, maxFontSizeMultiplier || Infinity) : 1;
    const { fontSize, lineHeight } = StyleSheet.flatten(style);
    const sizes = [
      fontSize && { fontSize: fontSize * times },
      lineHeight && { lineHeight: lineHeight * times },
    ];
    return <Plain {...rest} style={[style, sizes]} />;
  };
}

export const Text = scaled(WebText);
export const TextInput = scaled(WebTextInput);
export const useWindowDimensions = () => ({ ...useWebDimensions(), fontScale });
