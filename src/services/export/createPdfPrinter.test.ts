import { getPaperSize } from '@silkfold/core/export/pdf/paperSize';
import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';

import { createPdfPrinter } from './createPdfPrinter';
import { createFakePhotoFileStore } from '../../../test/fakes/createFakePhotoFileStore';
import { renderImage } from '../renderImage';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('../renderImage', () => ({ renderImage: jest.fn() }));

const COVER_SIZE = { width: 675, height: 900 };
const printer = createPdfPrinter(createFakePhotoFileStore());
const temporaryFile = new File(Paths.cache, 'output');
let image;

beforeEach(() => {
  temporaryFile.write(new Uint8Array([1, 2, 3]));
  printToFileAsync.mockResolvedValue({ uri: temporaryFile.uri, numberOfPages: 1 });
  image = {
    saveAsync: jest.fn(async () => ({ uri: temporaryFile.uri, base64: 'AQID' })),
    release: jest.fn(),
  };
  renderImage.mockResolvedValue(image);
});

describe('printHtml', () => {
  it('prints on the given paper with no margins and no text zoom', async () => {
    await printer.printHtml('<p>', getPaperSize('GB'));

    expect(printToFileAsync).toHaveBeenLastCalledWith({
      html: '<p>',
      width: 595,
      height: 842,
      margins: { top: 0, right: 0, bottom: 0, left: 0 },
      textZoom: 100,
    });
  });

  it('returns the bytes of the printed file and deletes it', async () => {
    expect(await printer.printHtml('<p>', getPaperSize('GB'))).toEqual(new Uint8Array([1, 2, 3]));
    expect(temporaryFile.exists).toBe(false);
  });
});

describe('createCoverUri', () => {
  it('resizes the photo at its current URI', async () => {
    await printer.createCoverUri('a.jpg', COVER_SIZE);

    expect(renderImage).toHaveBeenLastCalledWith('file:///documents/photos/a.jpg', COVER_SIZE);
  });

  it('returns a data URI and deletes the resized file', async () => {
    expect(await printer.createCoverUri('a.jpg', COVER_SIZE)).toBe('data:image/jpeg;base64,AQID');
    expect(temporaryFile.exists).toBe(false);
  });

  it('releases the bitmap when saving fails', async () => {
    image.saveAsync.mockRejectedValue(new Error('No space left on device'));

    await expect(printer.createCoverUri('a.jpg', COVER_SIZE)).rejects.toThrow('No space');
    expect(image.release).toHaveBeenCalledTimes(1);
  });
});
