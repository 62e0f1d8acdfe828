let features = [];

export function register(all) {
  features = all;
}

/** What all features offer under `name`, as one list. docs/architecture.md describes each name. */
export const contributions = name => features.flatMap(feature => feature[name] ?? []);

export const byOrder = (a, b) => a.order - b.order;
