import type { Backend } from '@silkfold/core/backend/backend';
import { createLazyBackend } from '@silkfold/core/backend/createLazyBackend';

/** Returns null when the build has no Firebase project. A guest's phone never evaluates the Firebase SDKs. */
export function createDeviceBackend(): Backend | null {
  const projectId = process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID;
  const apiKey = process.env.EXPO_PUBLIC_FIREBASE_API_KEY;
  if (!projectId || !apiKey) return null;

  return createLazyBackend(async () => {
    const { connectToFirebase } = await import('./connectToFirebase');
    return connectToFirebase({ projectId, apiKey });
  });
}
