import { AwsV4Signer } from 'aws4fetch';
import type { IncomingMessage } from 'node:http';

import type { BucketConfig } from '../../../functions/src/media/bucket';

/** Checks the expiry of a presigned `url`, and signs the request as received to compare signatures. */
export async function verifySignature(
  request: IncomingMessage,
  url: URL,
  config: BucketConfig,
): Promise<boolean> {
  const datetime = url.searchParams.get('X-Amz-Date') ?? '';
  const expiresAt = parseAmzDate(datetime) + Number(url.searchParams.get('X-Amz-Expires')) * 1000;
  if (Number.isNaN(expiresAt) || Date.now() > expiresAt) return false;

  const headerNames = url.searchParams.get('X-Amz-SignedHeaders')?.split(';') ?? [];
  const unsignedUrl = new URL(url);
  unsignedUrl.searchParams.delete('X-Amz-Signature');
  const signer = new AwsV4Signer({
    ...config,
    service: 's3',
    method: request.method,
    url: unsignedUrl.href,
    headers: Object.fromEntries(headerNames.map((name) => [name, String(request.headers[name])])),
    datetime,
    signQuery: true,
    allHeaders: true,
  });
  return (await signer.signature()) === url.searchParams.get('X-Amz-Signature');
}

function parseAmzDate(text: string): number {
  return Date.parse(text.replace(/^(\d{4})(\d\d)(\d\dT\d\d)(\d\d)(\d\dZ)$/, '$1-$2-$3:$4:$5'));
}
