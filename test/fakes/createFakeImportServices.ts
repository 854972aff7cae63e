/** Returns a PickedFile that holds `content`. */
export function createFakeFile(content: string | Uint8Array, name = 'scarves.csv') {
  const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
  return {
    name,
    byteLength: bytes.length,
    readBytes: async (offset, length) => Uint8Array.from(bytes.subarray(offset, offset + length)),
    deleteCopy: jest.fn(),
  };
}

/** The user cancels the picker unless a test gives `pickFile` a result. */
export function createFakeImportServices() {
  return { pickFile: jest.fn(async () => null) };
}
