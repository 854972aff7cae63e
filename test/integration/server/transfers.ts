export const TEST_BYTES = Uint8Array.of(0xff, 0xd8, 0x00, 0xff, 0xd9);

export function putBytes(url, body = TEST_BYTES, contentType = 'image/jpeg') {
  return fetch(url, { method: 'PUT', body, headers: { 'Content-Type': contentType } });
}

export function createUploadRequest(key, byteLength = TEST_BYTES.length) {
  return { method: 'PUT', key, byteLength };
}

export async function uploadBytes(bucket, key, bytes = TEST_BYTES) {
  const url = await bucket.createSignedUrl(createUploadRequest(key, bytes.length));
  expect((await putBytes(url, bytes)).status).toBe(200);
}

/** Returns null when the bucket answers 404. */
export async function downloadBytes(bucket, key) {
  const response = await fetch(await bucket.createSignedUrl({ method: 'GET', key }));
  expect([200, 404]).toContain(response.status);
  return response.ok ? new Uint8Array(await response.arrayBuffer()) : null;
}
