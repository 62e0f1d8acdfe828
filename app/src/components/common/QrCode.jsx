import qrcode from 'qrcode-generator';
import { useMemo } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { colors } from '../../styles/tokens';

const QUIET_ZONE = 4;

function drawingOf(value) {
  const code = qrcode(0, 'M');
  code.addData(value);
  code.make();
  const count = code.getModuleCount();
  let path = '';
  for (let row = 0; row < count; row += 1) {
    for (let column = 0; column < count; column += 1) {
      if (code.isDark(row, column)) path += `M${column + QUIET_ZONE} ${row + QUIET_ZONE}h1v1h-1z`;
    }
  }
  return { path, side: count + 2 * QUIET_ZONE };
}

const QrCode = ({ value, label, size = 220 }) => {
  const { path, side } = useMemo(() => drawingOf(value), [value]);
  return (
    <View accessible role="img" aria-label={label}>
      <Svg width={size} height={size} viewBox={`0 0 ${side} ${side}`}>
        <Rect width={side} height={side} fill={colors.white} />
        <Path d={path} fill={colors.black} />
      </Svg>
    </View>
  );
};

export default QrCode;
