import { existsSync, readdirSync } from 'node:fs';

const HERE = new URL('./', import.meta.url);

/** Every folder here with an `index.js` is a feature. docs/architecture.md lists what it may export. */
export async function loadFeatures(mode) {
  const names = readdirSync(HERE).filter(name => existsSync(new URL(`${name}/index.js`, HERE)));
  const features = await Promise.all(
    names.map(async name => ({ name, ...(await import(`./${name}/index.js`)).default })),
  );
  return features.filter(feature => mode === 'demo' || !feature.demoOnly);
}
