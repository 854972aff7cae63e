import { listBackendOrigins } from './backendOrigins';

const ENVIRONMENT = {
  VITE_FIREBASE_PROJECT_ID: 'silkfold-live',
  VITE_FIREBASE_API_KEY: 'api-key',
  VITE_BUCKET_URL: 'https://media.silkfold.example:8333/silkfold/',
};

test('includes the origins of the project’s functions and of the bucket', () => {
  expect(listBackendOrigins(ENVIRONMENT)).toEqual(
    expect.arrayContaining([
      'https://us-central1-silkfold-live.cloudfunctions.net',
      'https://media.silkfold.example:8333',
    ]),
  );
});

test('returns no origin when no variable is set', () => {
  expect(listBackendOrigins({ VITE_BUCKET_URL: '' })).toEqual([]);
});

test('names the missing variable of a partial configuration', () => {
  expect(() => listBackendOrigins({ ...ENVIRONMENT, VITE_BUCKET_URL: '' })).toThrow(
    'Missing VITE_BUCKET_URL',
  );
});

test('rejects a bucket URL without HTTPS', () => {
  const environment = { ...ENVIRONMENT, VITE_BUCKET_URL: 'media.silkfold.example' };

  expect(() => listBackendOrigins(environment)).toThrow('must start with https://');
});
