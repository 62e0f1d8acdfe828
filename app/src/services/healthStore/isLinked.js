import { Platform, TurboModuleRegistry } from 'react-native';

/**
 * Whether the health library's native half is in this build. It must be asked first: Metro turns
 * an error thrown while a module loads into a crash that no `catch` sees.
 */
export async function isLinked() {
  if (Platform.OS !== 'ios') return Boolean(TurboModuleRegistry.get('HealthConnect'));
  if (!TurboModuleRegistry.get('NitroModules')) return false;
  const { NitroModules } = await import('react-native-nitro-modules');
  return NitroModules.hasHybridObject('CoreModule');
}
