// The phone, the website and the tests all import this file, so it uses no platform API.

/** The `demo-` prefix stops Firebase tools and SDKs from contacting a real project. */
export const DEV_PROJECT_ID = 'demo-silkfold';

export interface BackendPorts {
  auth: number;
  firestore: number;
  functions: number;
  inbox: number;
  smtp: number;
  bucket: number;
  // Only the Firebase CLI uses these.
  firestoreWebSocket: number;
  hub: number;
  logging: number;
  eventarc: number;
  tasks: number;
}

export const DEV_PORTS: BackendPorts = {
  auth: 9099,
  firestore: 8080,
  functions: 5001,
  inbox: 8025,
  smtp: 2525,
  bucket: 9090,
  firestoreWebSocket: 9150,
  hub: 4400,
  logging: 4500,
  eventarc: 9299,
  tasks: 9499,
};

/** A second set, so that tests can run while the dev backend does. */
export const TEST_PORTS: BackendPorts = {
  auth: 19099,
  firestore: 18080,
  functions: 15001,
  inbox: 18025,
  smtp: 12525,
  bucket: 19090,
  firestoreWebSocket: 19150,
  hub: 14400,
  logging: 14500,
  eventarc: 19299,
  tasks: 19499,
};

export const METRO_PORT = 8081;
export const WEBSITE_PORT = 5173;

/** The browser tests serve their builds here. */
export const TEST_CLIENT_PORTS = { preview: 18081, website: 15173 };

/** Returns the ports that a SILKFOLD_BACKEND value selects: `test`, or by default `dev`. */
export function getBackendPorts(backendName: string | undefined): BackendPorts {
  return backendName === 'test' ? TEST_PORTS : DEV_PORTS;
}
