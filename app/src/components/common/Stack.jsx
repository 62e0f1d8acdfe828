import { View } from 'react-native';
import { sharedStyle } from '../../styles/sharedStyle';
import { space } from '../../styles/tokens';

const layout = sharedStyle((row, gap, align, justify, wrap, grow) => ({
  flexDirection: row ? 'row' : 'column',
  rowGap: space[gap] ?? gap,
  columnGap: space[gap] ?? gap,
  alignItems: align ?? (row ? 'center' : 'stretch'),
  justifyContent: justify,
  flexWrap: wrap ? 'wrap' : 'nowrap',
  ...(grow && { flex: 1 }),
}));

/** Lays children out in a column, or with `row` in a line. `gap` is a step of `space`, or 0. */
const Stack = ({ row, gap = 'md', align, justify, wrap, grow, style, ...rest }) => (
  <View style={[layout(row, gap, align, justify, wrap, grow), style]} {...rest} />
);

export default Stack;
