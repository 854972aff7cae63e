const VARIABLE_NAMES = ['VITE_FIREBASE_PROJECT_ID', 'VITE_FIREBASE_API_KEY', 'VITE_BUCKET_URL'];

/** Returns the origins that a release connects to: none when `environment` names no backend. */
export function listBackendOrigins(environment: Record<string, string | undefined>): string[] {
  const missingNames = VARIABLE_NAMES.filter((name) => !environment[name]);
  if (missingNames.length === VARIABLE_NAMES.length) return [];
  if (missingNames.length > 0) {
    throw new Error(`Missing ${missingNames.join(' and ')}; see website/.env.example`);
  }

  const { VITE_FIREBASE_PROJECT_ID: projectId, VITE_BUCKET_URL: bucketUrl = '' } = environment;
  if (!bucketUrl.startsWith('https://')) {
    throw new Error(`VITE_BUCKET_URL "${bucketUrl}" must start with https://`);
  }
  return [
    'https://identitytoolkit.googleapis.com',
    'https://securetoken.googleapis.com',
    'https://firestore.googleapis.com',
    `https://us-central1-${projectId}.cloudfunctions.net`,
    new URL(bucketUrl).origin,
  ];
}
