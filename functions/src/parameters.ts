import { defineSecret, defineString } from 'firebase-functions/params';

import { createS3Bucket, type Bucket } from './media/bucket';
import { createSmtpMailer, type Mailer } from './signIn/mailer';

// No parameter has a default, so a deployment stops until each has a value.
export const SMTP_URL = defineSecret('SMTP_URL');
export const SIGN_IN_HASH_KEY = defineSecret('SIGN_IN_HASH_KEY');
export const BUCKET_SECRET_ACCESS_KEY = defineSecret('BUCKET_SECRET_ACCESS_KEY');

const MAIL_FROM = defineString('MAIL_FROM', {
  description: 'Sender of sign-in codes, such as Silkfold <hello@example.com>',
});
const BUCKET_URL = defineString('BUCKET_URL', {
  description: 'URL of the S3-protocol bucket, such as https://media.example.com/silkfold',
});
const BUCKET_REGION = defineString('BUCKET_REGION', {
  description: 'Region that the bucket expects in signatures, such as us-east-1',
});
const BUCKET_ACCESS_KEY_ID = defineString('BUCKET_ACCESS_KEY_ID', {
  description: 'Access key that can read, write, list and delete in the bucket',
});

export function createConfiguredMailer(): Mailer {
  return createSmtpMailer({ url: SMTP_URL.value(), sender: MAIL_FROM.value() });
}

export function createConfiguredBucket(): Bucket {
  return createS3Bucket({
    url: BUCKET_URL.value(),
    region: BUCKET_REGION.value(),
    accessKeyId: BUCKET_ACCESS_KEY_ID.value(),
    secretAccessKey: BUCKET_SECRET_ACCESS_KEY.value(),
  });
}
