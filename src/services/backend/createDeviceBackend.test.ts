import { createDeviceBackend } from './createDeviceBackend';

const mockEvaluateModule = jest.fn();
jest.mock('./connectToFirebase', () => mockEvaluateModule());

function setFirebaseVariables(projectId, apiKey) {
  Object.assign(process.env, {
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: projectId,
    EXPO_PUBLIC_FIREBASE_API_KEY: apiKey,
  });
}

it.each([
  ['', ''],
  ['demo-silkfold', ''],
  ['', 'key'],
])('returns null for projectId "%s" and apiKey "%s"', (projectId, apiKey) => {
  setFirebaseVariables(projectId, apiKey);

  expect(createDeviceBackend()).toBeNull();
});

it('returns a backend without evaluating Firebase', () => {
  setFirebaseVariables('demo-silkfold', 'key');

  expect(createDeviceBackend()).not.toBeNull();
  expect(mockEvaluateModule).not.toHaveBeenCalled();
});
