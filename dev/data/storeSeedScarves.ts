/// <reference types="expo/types/metro-require" />
import { createStores, type CoreServices } from '@silkfold/core';
import type { PhotoFileStore } from '@silkfold/core/db/storage';
import { createEntry } from '@silkfold/core/scarf/changes';
import { DEFAULT_SCARF_FIELDS } from '@silkfold/core/scarf/fields';
import { createPhotoFileNames } from '@silkfold/core/scarf/photos';
import type { PhotoImage, ScarfEntry } from '@silkfold/core/scarf/schema';
import { memoizeByText } from '@silkfold/core/utils/memoize';
import { Asset } from 'expo-asset';

import type { SeedScarf } from './sampleScarves';

const requireSampleAsset = require.context('../sample-collection', true, /\.jpg$/);

/** Adds `scarves` to the device. Scarves with the same sample photo share its files. */
export async function storeSeedScarves(
  services: CoreServices,
  scarves: readonly SeedScarf[],
): Promise<void> {
  const stores = createStores(services);
  await stores.loadState();
  const context = stores.collection.getState().getChangeContext();
  const copyPhotoOnce = memoizeByText((sampleName: string) =>
    copySamplePhoto(services, sampleName),
  );

  const entryById = new Map<string, ScarfEntry>();
  for (const [index, { photoFileNames = [], ...fields }] of scarves.entries()) {
    const images = await Promise.all(photoFileNames.map((sampleName) => copyPhotoOnce(sampleName)));
    const photos = images.map((image) => ({ ...image, id: services.createId() }));
    const id = services.createId();
    const time = context.time - scarves.length + index;
    entryById.set(
      id,
      createEntry(id, { ...DEFAULT_SCARF_FIELDS, ...fields }, photos, { ...context, time }),
    );
  }
  await stores.repository.updateEntries(
    [...entryById.keys()],
    (_, id) => entryById.get(id) ?? null,
  );
}

async function copySamplePhoto(
  { photoFiles, createId }: CoreServices,
  sampleName: string,
): Promise<Omit<PhotoImage, 'id'>> {
  const fileNames = createPhotoFileNames(createId());
  const { width, height } = await copyAsset(photoFiles, `./${sampleName}`, fileNames.fileName);
  await copyAsset(photoFiles, `./thumbnails/${sampleName}`, fileNames.thumbnailFileName);
  if (!width || !height) throw new Error(`Asset "${sampleName}" has no dimensions`);
  return { width, height, ...fileNames };
}

async function copyAsset(
  photoFiles: PhotoFileStore,
  assetPath: string,
  fileName: string,
): Promise<Asset> {
  const asset = Asset.fromModule(requireSampleAsset<number>(assetPath));
  const response = await fetch(asset.uri);
  await photoFiles.writeFile(fileName, new Uint8Array(await response.arrayBuffer()));
  return asset;
}
