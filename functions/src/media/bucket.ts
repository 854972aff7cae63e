import type { SigningRequest } from '@silkfold/core/backend/callables';
import { splitIntoBatches } from '@silkfold/core/utils/batches';
import { AwsV4Signer } from 'aws4fetch';
import { createHash } from 'node:crypto';

import { MINUTE_MS } from '../durations';

export const SIGNED_URL_LIFETIME_MS = 15 * MINUTE_MS;
/** The most keys that S3 lists or deletes in one request. */
export const S3_MAX_KEY_COUNT = 1000;
const REQUEST_TIMEOUT_MS = 30_000;

export interface BucketConfig {
  /** Includes the bucket's name, in the host or in the path. */
  url: string;
  region: string;
  accessKeyId: string;
  secretAccessKey: string;
}

/** Keys are media keys, which contain no character that a URL or XML would escape. */
export interface Bucket {
  createSignedUrl(request: SigningRequest): Promise<string>;
  /** A missing key is not an error. */
  deleteKeys(keys: readonly string[]): Promise<void>;
  deletePrefix(keyPrefix: string): Promise<void>;
}

interface BucketRequest {
  method: string;
  relativeUrl: string;
  headers?: Record<string, string>;
  body?: string;
}

export function createS3Bucket({ url, ...credentials }: BucketConfig): Bucket {
  const bucketUrl = url.replace(/\/$/, '');
  const signingKeyCache = new Map<string, ArrayBuffer>();

  async function signRequest({ method, relativeUrl, headers }: BucketRequest): Promise<string> {
    const requestUrl = new URL(bucketUrl + relativeUrl);
    requestUrl.searchParams.set('X-Amz-Expires', String(SIGNED_URL_LIFETIME_MS / 1000));
    const signer = new AwsV4Signer({
      ...credentials,
      service: 's3',
      method,
      url: requestUrl.href,
      headers,
      cache: signingKeyCache,
      signQuery: true,
      // Without allHeaders, Content-Type and Content-Length are left out of the signature.
      allHeaders: true,
    });
    return (await signer.sign()).url.href;
  }

  async function sendRequest(request: BucketRequest): Promise<string> {
    const { method, headers, body } = request;
    const signal = AbortSignal.timeout(REQUEST_TIMEOUT_MS);
    const response = await fetch(await signRequest(request), { method, headers, body, signal });
    const xml = await response.text();
    // DeleteObjects reports a key's failure inside a 200 response.
    const [errorCode] = readElementTexts(xml, 'Code');
    if (!response.ok || errorCode) {
      throw new Error(`Bucket ${method} failed with status ${response.status}, code ${errorCode}`);
    }
    return xml;
  }

  async function listKeys(keyPrefix: string): Promise<string[]> {
    const query = new URLSearchParams({ 'list-type': '2', prefix: keyPrefix });
    const keys: string[] = [];
    while (true) {
      const xml = await sendRequest({ method: 'GET', relativeUrl: `?${query}` });
      keys.push(...readElementTexts(xml, 'Key'));
      const [continuationToken] = readElementTexts(xml, 'NextContinuationToken');
      if (!continuationToken) return keys;
      query.set('continuation-token', continuationToken);
    }
  }

  async function deleteKeys(keys: readonly string[]): Promise<void> {
    for (const batch of splitIntoBatches(keys, S3_MAX_KEY_COUNT)) await deleteBatch(batch);
  }

  async function deleteBatch(keys: readonly string[]): Promise<void> {
    const objects = keys.map((key) => `<Object><Key>${key}</Key></Object>`).join('');
    const body = `<Delete><Quiet>true</Quiet>${objects}</Delete>`;
    const headers = {
      'Content-Type': 'application/xml',
      'Content-MD5': createHash('md5').update(body).digest('base64'),
    };
    await sendRequest({ method: 'POST', relativeUrl: '?delete', headers, body });
  }

  return {
    createSignedUrl(request) {
      const headers =
        request.method === 'PUT'
          ? { 'Content-Type': 'image/jpeg', 'Content-Length': String(request.byteLength) }
          : undefined;
      return signRequest({ method: request.method, relativeUrl: `/${request.key}`, headers });
    },
    deleteKeys,
    async deletePrefix(keyPrefix) {
      // Without the separator, a prefix would also match other owners' keys.
      if (!keyPrefix.endsWith('/')) throw new Error(`keyPrefix "${keyPrefix}" must end with "/"`);
      await deleteKeys(await listKeys(keyPrefix));
    },
  };
}

export function readElementTexts(xml: string, tagName: string): string[] {
  return xml.match(new RegExp(`(?<=<${tagName}>)[^<]+`, 'g')) ?? [];
}
