import { useEffect, useState } from 'react';

const loaded = new Map();

/** Draws the default export of `load()`, whose module is evaluated when it is first needed. */
const Lazy = ({ load, ...props }) => {
  const [{ error }, setOutcome] = useState({});
  const Component = loaded.get(load);
  useEffect(() => {
    if (Component) return;
    // React.lazy would hold each first draw back by 300 ms, to avoid flicker on a network.
    load().then(
      module => {
        loaded.set(load, module.default);
        setOutcome({});
      },
      failure => setOutcome({ error: failure }),
    );
  }, [load, Component]);
  if (error) throw error;
  return Component ? <Component {...props} /> : null;
};

export default Lazy;
