import { fileURLToPath } from 'node:url';
import { runnerImport } from 'vite';

/**
 * Imports `filePath`, relative to the project root, into a Vite config. A static import must be a
 * native ES module, which the files that Metro and Jest also load are not.
 */
export async function importSourceModule<Module>(filePath: string): Promise<Module> {
  const fileUrl = new URL(`../../${filePath}`, import.meta.url);
  return (await runnerImport<Module>(fileURLToPath(fileUrl))).module;
}
