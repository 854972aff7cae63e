import { strFromU8, strToU8, Zip, ZipPassThrough } from 'fflate';

import { readVerifiedZipEntry, readZipDirectory } from './zipReader';

/** Returns an archive of `fillerCount` entries that share one buffer, followed by "last.txt". */
function createLargeArchive(fillerCount, fillerLength) {
  const chunks = [];
  let byteLength = 0;
  const zip = new Zip((_, bytes) => {
    chunks.push({ bytes, start: byteLength });
    byteLength += bytes.length;
  });
  const fillerBytes = new Uint8Array(fillerLength);
  for (let index = 0; index < fillerCount; index += 1) {
    const filler = { filename: `${index}`, size: fillerLength, crc: 0, compression: 0 };
    zip.add(filler);
    filler.ondata(null, fillerBytes, true);
  }
  const lastEntry = new ZipPassThrough('last.txt');
  zip.add(lastEntry);
  lastEntry.push(strToU8('Rose'), true);
  zip.end();

  async function readBytes(offset, length) {
    const end = offset + length;
    return Buffer.concat(
      chunks
        .filter(({ bytes, start }) => start < end && start + bytes.length > offset)
        .map(({ bytes, start }) => bytes.subarray(Math.max(0, offset - start), end - start)),
    );
  }
  return { name: 'large.zip', byteLength, readBytes };
}

it.each([
  ['exactly 65,535 entries', 65_534, 1],
  ['more than 65,535 entries', 70_000, 1],
  ['more than 4 GB', 5000, 1024 * 1024],
])('reads back an archive of %s', async (_, fillerCount, fillerLength) => {
  const file = createLargeArchive(fillerCount, fillerLength);

  const entries = await readZipDirectory(file);

  expect(entries.size).toBe(fillerCount + 1);
  expect(strFromU8(await readVerifiedZipEntry(file, entries.get('last.txt')))).toBe('Rose');
});
