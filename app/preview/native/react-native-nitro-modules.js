export const NitroModules = { hasHybridObject: name => name === 'CoreModule' };
