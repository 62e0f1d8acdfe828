import { Platform, View } from 'react-native';

const DIRECTION = Platform.OS === 'web' ? { dir: 'ltr' } : { style: { direction: 'ltr' } };

/** Time runs left to right on a chart in both languages. */
const LeftToRight = props => <View {...DIRECTION} {...props} />;

export default LeftToRight;
