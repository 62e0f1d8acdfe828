import Lazy from '../components/common/Lazy';

/** A navigator's component for a screen that loads when it is first opened. */
export const routeScreen = ({ load }) =>
  function RouteScreen(props) {
    return <Lazy load={load} {...props} />;
  };
