import { byOrder, contributions } from '../../registry';
import Lazy from './Lazy';

/** Draws what features contribute to the place called `name`, in order, each with these props. */
const Slot = ({ name, ...props }) =>
  contributions('slots')
    .filter(({ slot }) => slot === name)
    .sort(byOrder)
    .map(({ load }, index) => <Lazy key={index} load={load} {...props} />);

export default Slot;
