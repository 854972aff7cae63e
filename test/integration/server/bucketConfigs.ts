import { getBucketConfig } from '../../../dev/backend/config';
import { BACKEND_ADDRESS } from '../../runner/testBackend';

export const BUCKET_CONFIGS = [
  getBucketConfig(BACKEND_ADDRESS),
  // An existing bucket on a real S3-protocol server, when the environment names one.
  {
    url: process.env.TEST_BUCKET_URL,
    region: process.env.TEST_BUCKET_REGION ?? 'us-east-1',
    accessKeyId: process.env.TEST_BUCKET_ACCESS_KEY_ID,
    secretAccessKey: process.env.TEST_BUCKET_SECRET_ACCESS_KEY,
  },
].filter(({ url }) => url);
