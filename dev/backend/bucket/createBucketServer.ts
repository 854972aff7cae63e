import { createServer, type IncomingMessage, type Server } from 'node:http';
import { buffer, text } from 'node:stream/consumers';

import type { ObjectFiles } from './objectFiles';
import { verifySignature } from './verifySignature';
import {
  readElementTexts,
  S3_MAX_KEY_COUNT,
  type BucketConfig,
} from '../../../functions/src/media/bucket';

const CORS_HEADERS = {
  'Access-Control-Allow-Origin': '*',
  'Access-Control-Allow-Methods': 'GET, PUT',
  'Access-Control-Allow-Headers': 'Content-Type',
};

interface BucketResponse {
  status: number;
  contentType?: string;
  body?: string | Buffer;
}

/** Serves presigned GetObject, PutObject, ListObjectsV2 and DeleteObjects requests for one bucket. */
export function createBucketServer(config: BucketConfig, files: ObjectFiles): Server {
  return createServer(async (request, response) => {
    const { status, contentType, body } = await handleRequest(request, config, files).catch(() =>
      createErrorResponse(500, 'InternalError'),
    );
    response.writeHead(status, {
      ...CORS_HEADERS,
      'Content-Type': contentType ?? 'application/xml',
      'Content-Length': Buffer.byteLength(body ?? ''),
    });
    response.end(body);
  });
}

async function handleRequest(
  request: IncomingMessage,
  config: BucketConfig,
  files: ObjectFiles,
): Promise<BucketResponse> {
  const { method } = request;
  if (method === 'OPTIONS') return { status: 204 };

  const url = new URL(request.url ?? '', `http://${request.headers.host}`);
  if (!(await verifySignature(request, url, config))) {
    return createErrorResponse(403, 'AccessDenied');
  }

  const key = url.pathname.slice(`${new URL(config.url).pathname}/`.length);
  if (method === 'GET' && key) return getObject(files, key);
  if (method === 'PUT' && key) return putObject(files, key, await buffer(request));
  if (method === 'GET') return listObjects(files, url.searchParams);
  if (method === 'POST' && url.searchParams.has('delete')) {
    return deleteObjects(files, await text(request));
  }
  return createErrorResponse(501, 'NotImplemented');
}

async function getObject(files: ObjectFiles, key: string): Promise<BucketResponse> {
  const body = await files.readObject(key);
  return body
    ? { status: 200, contentType: 'image/jpeg', body }
    : createErrorResponse(404, 'NoSuchKey');
}

async function putObject(files: ObjectFiles, key: string, bytes: Buffer): Promise<BucketResponse> {
  await files.writeObject(key, bytes);
  return { status: 200 };
}

async function listObjects(files: ObjectFiles, query: URLSearchParams): Promise<BucketResponse> {
  const previousKey = query.get('continuation-token') ?? '';
  const keys = (await files.listKeys(query.get('prefix') ?? ''))
    .filter((key) => key > previousKey)
    .slice(0, S3_MAX_KEY_COUNT);
  const token = `<NextContinuationToken>${keys[S3_MAX_KEY_COUNT - 1] ?? ''}</NextContinuationToken>`;
  const contents = keys.map((key) => `<Contents><Key>${key}</Key></Contents>`).join('');
  return { status: 200, body: `<ListBucketResult>${contents}${token}</ListBucketResult>` };
}

async function deleteObjects(files: ObjectFiles, requestXml: string): Promise<BucketResponse> {
  await Promise.all(readElementTexts(requestXml, 'Key').map((key) => files.deleteObject(key)));
  return { status: 200, body: '<DeleteResult/>' };
}

function createErrorResponse(status: number, code: string): BucketResponse {
  return { status, body: `<Error><Code>${code}</Code></Error>` };
}
