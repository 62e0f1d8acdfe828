import { useEffect } from 'react';
import { Keyboard, Modal, Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

/** A Modal that also opens over another one. iOS silently refuses to present two side by side. */
const TopLayer = ({ children, ...modal }) => {
  useEffect(() => {
    Keyboard.dismiss();
  }, []);
  if (Platform.OS === 'ios') return <FullWindowOverlay>{children}</FullWindowOverlay>;
  return <Modal {...modal}>{children}</Modal>;
};

export default TopLayer;
