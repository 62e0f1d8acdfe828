import { useText } from '../../hooks/useText';
import Text from './Text';

/** A card's main amount. One too wide for a line parts from its currency, not between digits. */
const MoneyFigure = ({ amount, currency, color }) => {
  const { money } = useText();
  return (
    <Text variant="figure" color={color}>
      {amount == null ? '—' : money(amount, currency).replace('\u00a0', ' ')}
    </Text>
  );
};

export default MoneyFigure;
