import { getLivePhotos } from '@silkfold/core/scarf/photos';
import { act, fireEventAsync, screen } from '@testing-library/react-native';

import { openNewScarf, pickImages, readStoredEntries, saveScarfAs } from '../utils/editorActions';
import { createSourceImages } from '../utils/openTestEditor';
import { pressButton } from '../utils/renderApp';

/** Saves the scarf and returns the source URI of each stored photo, in order. */
async function saveAndReadSourceUris(services) {
  await saveScarfAs('Rose');
  const [entry] = await readStoredEntries(services);
  return getLivePhotos(entry).map(({ fileName }) =>
    new TextDecoder().decode(services.photoFiles.files.get(fileName).bytes),
  );
}

async function openCamera() {
  await pressButton('Add photo');
  await pressButton('Take a photo');
}

function fireCameraEvent(eventName) {
  return fireEventAsync(screen.getByTestId('viewfinder'), eventName);
}

describe('library', () => {
  it('limits the picker to the remaining count, and hides Add photo at ten', async () => {
    const services = await openNewScarf();
    await pickImages(services, createSourceImages(9));

    await pickImages(services, [{ uri: 'tenth' }]);

    expect(services.photoLibrary.pickImages.mock.calls).toEqual([[10], [1]]);
    expect(screen.getByText('10 of 10')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Add photo' })).toBeNull();
  });

  it('reorders and removes photos without dragging', async () => {
    const services = await openNewScarf();
    await pickImages(services, createSourceImages(4));

    await fireEventAsync(screen.getByRole('button', { name: 'Photo 4' }), 'accessibilityAction');
    await pressButton('Make it the cover');
    await pressButton('Move later');
    await pressButton('Done');
    await pressButton('Remove photo 3');

    expect(await saveAndReadSourceUris(services)).toEqual(['image-1', 'image-4', 'image-3']);
  });
});

describe('camera', () => {
  it('keeps the retaken picture and deletes both temporary files', async () => {
    const services = await openNewScarf();
    await openCamera();
    await fireCameraEvent('ready');

    await pressButton('Take the photo');
    await pressButton('Retake');
    await pressButton('Take the photo');
    await pressButton('Use photo');

    expect(await saveAndReadSourceUris(services)).toEqual(['picture-2']);
    expect(services.photoEncoder.releasedUris).toEqual(['picture-1', 'picture-2']);
  });

  it('passes the chosen flash mode to the camera', async () => {
    await openNewScarf();
    await openCamera();

    await pressButton('Flash off');
    await pressButton('Flash auto');

    expect(screen.getByTestId('viewfinder')).toHaveProp('flashMode', 'on');
  });

  it('explains a camera that cannot start, and disables the shutter', async () => {
    await openNewScarf();
    await openCamera();

    await fireCameraEvent('error');

    expect(screen.getByText(/^The camera couldn’t start/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Take the photo' })).toBeDisabled();
  });

  it('allows another attempt after a failed capture', async () => {
    const services = await openNewScarf();
    services.takePicture.mockRejectedValueOnce(new Error('Image could not be captured'));
    await openCamera();
    await fireCameraEvent('ready');

    await pressButton('Take the photo');

    expect(screen.getByText(/^That photograph couldn’t be taken/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Take the photo' })).toBeEnabled();
  });
});

describe('permissions', () => {
  it('explains a refusal at the camera prompt', async () => {
    const { photoPermissions } = await openNewScarf();
    await pressButton('Add photo');
    photoPermissions.states.camera = 'blocked';

    await pressButton('Take a photo');

    expect(screen.getByText('Silkfold can’t use the camera')).toBeOnTheScreen();
    expect(screen.queryByTestId('viewfinder')).toBeNull();
  });

  it('keeps the library available while the camera is blocked', async () => {
    const services = await openNewScarf();
    services.photoPermissions.states.camera = 'blocked';

    await pickImages(services, createSourceImages(1));

    expect(await saveAndReadSourceUris(services)).toEqual(['image-1']);
  });

  it('removes the explanation on return from Settings with access', async () => {
    const { photoPermissions, appEvents } = await openNewScarf();
    photoPermissions.states.camera = 'blocked';
    await pressButton('Add photo');
    await pressButton('Open Settings');

    photoPermissions.states.camera = 'allowed';
    await act(async () => appEvents.emitResume());

    expect(screen.queryByRole('button', { name: 'Open Settings' })).toBeNull();
  });
});
