import * as v from 'valibot';

import { BackupError } from './BackupError';
import { photoContentSchema, scarfContentSchema } from '../scarf/schema';
import { processInTimeSlices } from '../utils/timeSlices';

export const MANIFEST_ENTRY_NAME = 'collection.json';
const FORMAT_NAME = 'silkfold-backup';
const FORMAT_VERSION = 1;
const MAX_CREATED_AT = Date.UTC(9999, 0);

const backupPhotoSchema = v.object({
  ...v.omit(photoContentSchema, ['deletedAt']).entries,
  entryName: v.string(),
  thumbnailEntryName: v.string(),
});

export const backupScarfSchema = v.object({
  ...v.omit(scarfContentSchema, ['deletedAt']).entries,
  photos: v.array(backupPhotoSchema),
});

const formatSchema = v.object({ format: v.literal(FORMAT_NAME), formatVersion: v.number() });

const envelopeSchema = v.object({
  createdAt: v.pipe(v.number(), v.minValue(0), v.maxValue(MAX_CREATED_AT)),
  scarves: v.array(v.unknown()),
});

export type BackupPhoto = v.InferOutput<typeof backupPhotoSchema>;
export type BackupScarf = v.InferOutput<typeof backupScarfSchema>;

export interface Manifest {
  createdAt: number;
  scarves: BackupScarf[];
}

export function serializeManifest(manifest: Manifest): Uint8Array {
  return new TextEncoder().encode(
    JSON.stringify({ format: FORMAT_NAME, formatVersion: FORMAT_VERSION, ...manifest }),
  );
}

export async function parseManifest(bytes: Uint8Array, signal?: AbortSignal): Promise<Manifest> {
  const json = parseJson(bytes);
  if (!v.is(formatSchema, json)) {
    throw new BackupError('not-a-backup', `The manifest's format is not "${FORMAT_NAME}"`);
  }
  if (json.formatVersion > FORMAT_VERSION) {
    throw new BackupError(
      'newer-version',
      `Unsupported formatVersion ${json.formatVersion}; expected ${FORMAT_VERSION}`,
    );
  }
  const envelope = parseValue(envelopeSchema, json);
  const scarves: BackupScarf[] = [];
  await processInTimeSlices(envelope.scarves, { signal }, (scarf) =>
    scarves.push(parseValue(backupScarfSchema, scarf)),
  );
  return { createdAt: envelope.createdAt, scarves };
}

function parseJson(bytes: Uint8Array): unknown {
  try {
    return JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(bytes));
  } catch (cause) {
    throw new BackupError('corrupt', 'The manifest is not UTF-8 JSON', { cause });
  }
}

function parseValue<Output>(schema: v.GenericSchema<unknown, Output>, value: unknown): Output {
  const result = v.safeParse(schema, value);
  if (!result.success) throw new BackupError('corrupt', v.summarize(result.issues));
  return result.output;
}
