import { useWindowDimensions } from 'react-native';

/** Whether the phone's text is so large that a line should hold nothing else. */
export const useLargeText = () => useWindowDimensions().fontScale >= 1.3;
