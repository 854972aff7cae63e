import { act, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import { createFakeFile } from '../fakes/createFakeImportServices';
import { getCardNames } from '../utils/collectionScreen';
import { generateCsv, readFixture } from '../utils/importFiles';
import { enterText, openTab, pressButton, pressControl, renderApp } from '../utils/renderApp';

const UNTIDY_CSV = readFixture('untidy.csv');
const ARCHIVE = readFixture('backup-v1.zip');

async function openImport() {
  const services = await renderApp();
  await openTab('Settings');
  await pressButton('Import');
  return services;
}

async function chooseFile(buttonName, content) {
  const services = await openImport();
  const file = createFakeFile(content);
  services.pickFile.mockResolvedValueOnce(file);
  await pressButton(buttonName);
  return { services, file };
}

function findHeading(name) {
  return screen.findByRole('heading', { name });
}

describe('a spreadsheet', () => {
  async function previewSpreadsheet(content) {
    const result = await chooseFile('Import a spreadsheet', content);
    await pressButton('Preview');
    return result;
  }

  async function nameLastRow(designName) {
    await pressControl('radio', 'Needs attention, 1');
    await pressButton('Name it, row 8');
    await enterText('Design name', designName);
    await pressButton('Save name');
  }

  it('is imported with a name given to its nameless row', async () => {
    await previewSpreadsheet(UNTIDY_CSV);
    await nameLastRow('Syncope');

    await pressButton('Import 4 scarves');
    await pressButton('View collection');

    await screen.findByRole('button', { name: 'Syncope' });
    expect(getCardNames().sort()).toEqual([
      'Cœur de Pivoine',
      'La Parade du Paon',
      'Rêverie du Cachemire',
      'Syncope',
    ]);
  });

  it('refuses a blank name for a row', async () => {
    await previewSpreadsheet(UNTIDY_CSV);

    await nameLastRow(' ');

    expect(screen.getByText('Give this scarf a name')).toBeOnTheScreen();
  });

  it('names the skipped row, and can be undone', async () => {
    await previewSpreadsheet(UNTIDY_CSV);
    await pressButton('Import 3 scarves');
    expect(await screen.findByText(/Skipped row 8\./)).toBeOnTheScreen();

    await pressButton('Undo import');
    await findHeading('Import undone');
    await pressButton('Back');
    await openTab('Collection');

    expect(await findHeading('Add your first scarf')).toBeOnTheScreen();
  });

  it('needs the date order before the preview', async () => {
    await previewSpreadsheet('Name,Date\nRose,03/04/2021');
    expect(screen.getByText('Choose whether the day or the month comes first.')).toBeOnTheScreen();

    await pressControl('radio', /Month first/);
    await pressButton('Preview');

    expect(await screen.findByTestId('import-row')).toHaveTextContent(/4 March 2021/);
  });

  it('scrolls to the date question when it is unanswered', async () => {
    await chooseFile('Import a spreadsheet', 'Name,Date\nRose,03/04/2021');
    ScrollView.prototype.scrollTo.mockClear();

    await pressButton('Preview');

    expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ y: 0 });
  });

  it('does not scroll away from the error when no column holds the names', async () => {
    await chooseFile('Import a spreadsheet', 'Designer,Year\nInès,1998');
    ScrollView.prototype.scrollTo.mockClear();

    await pressButton('Preview');

    expect(screen.getByText('Choose the column that holds the design names.')).toBeOnTheScreen();
    expect(ScrollView.prototype.scrollTo).not.toHaveBeenCalled();
  });

  it('lets a column be mapped to another field', async () => {
    await chooseFile('Import a spreadsheet', 'Name,Drawn by\nRose,Inès');

    await pressButton('Drawn by');
    await pressControl('radio', 'Designer');
    await pressButton('Preview');

    expect(await screen.findByTestId('import-row')).toHaveTextContent(/Inès/);
  });

  it('tells a free user beforehand that all are kept and ten are shown', async () => {
    await previewSpreadsheet(generateCsv(11));

    expect(await screen.findByText('All are kept, and the first 10 are shown')).toBeOnTheScreen();
  });

  it('mounts only the first of 20,000 rows', async () => {
    await previewSpreadsheet(`Name\n${'Rose\n'.repeat(20_000)}`);

    await screen.findByRole('button', { name: 'Import 20,000 scarves' }, { timeout: 100_000 });
    expect(screen.getAllByTestId('import-row').length).toBeLessThan(40);
  });

  it('carries on after a full disk', async () => {
    const { services } = await previewSpreadsheet(UNTIDY_CSV);
    services.storage.isDiskFull = true;
    await pressButton('Import 3 scarves');
    await findHeading('The import couldn’t finish');
    services.storage.isDiskFull = false;

    await pressButton('Carry on');

    expect(await findHeading('3 scarves imported')).toBeOnTheScreen();
  });

  it('goes back one step at a time, and asks before it discards an entered name', async () => {
    await previewSpreadsheet(UNTIDY_CSV);
    await nameLastRow('Syncope');

    await pressButton('Back');
    await findHeading('Check the columns');
    await pressButton('Back');
    await pressButton('Leave');

    expect(await findHeading('Bring in your collection')).toBeOnTheScreen();
  });

  it('is rejected by the TextDecoder that Expo installs when it is not UTF-8', async () => {
    await chooseFile('Import a spreadsheet', Buffer.from('Name\nÉté', 'latin1'));

    expect(await findHeading('That file isn’t UTF-8 text')).toBeOnTheScreen();
    // Node's own TextDecoder would accept this label.
    expect(() => new TextDecoder('latin1')).toThrow('Unknown encoding');
  });
});

describe('a backup', () => {
  it('is restored for a free guest', async () => {
    await chooseFile('Restore a backup', ARCHIVE);

    await pressButton('Restore');
    await findHeading('2 scarves restored');
    await pressButton('View collection');

    expect(await screen.findByRole('button', { name: 'Carte du Ciel d’Hiver' })).toBeOnTheScreen();
  });

  it('can be replaced when it is truncated', async () => {
    const { services, file } = await chooseFile('Restore a backup', ARCHIVE.subarray(0, 1000));
    await findHeading('That backup is incomplete');
    services.pickFile.mockResolvedValueOnce(createFakeFile(ARCHIVE));

    await pressButton('Choose another file');

    expect(await screen.findByText('Checked and complete')).toBeOnTheScreen();
    expect(file.deleteCopy).toHaveBeenCalledTimes(1);
  });

  it('is deleted from the cache when its copy finishes after the screen has closed', async () => {
    const services = await openImport();
    const file = createFakeFile(ARCHIVE);
    let finishCopy;
    services.pickFile.mockReturnValueOnce(new Promise((resolve) => (finishCopy = resolve)));
    await pressButton('Restore a backup');
    await pressButton('Back');

    await act(async () => finishCopy(file));

    expect(file.deleteCopy).toHaveBeenCalledTimes(1);
  });

  it('can be restored again after a full disk', async () => {
    const { services } = await chooseFile('Restore a backup', ARCHIVE);
    services.photoFiles.isDiskFull = true;
    await pressButton('Restore');
    await screen.findByText('The restore couldn’t finish');
    services.photoFiles.isDiskFull = false;

    await pressButton('Restore again');

    expect(await findHeading('2 scarves restored')).toBeOnTheScreen();
  });
});

it('reports a file that the picker fails to copy', async () => {
  const services = await openImport();
  services.pickFile.mockRejectedValueOnce(new Error('Failed to read the selected document'));

  await pressButton('Restore a backup');

  expect(await screen.findByText(/That file couldn’t be opened/)).toBeOnTheScreen();
});
