import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Appearance, Linking } from 'react-native';

import { setSession } from '@/stores/sessionStore';

import { advanceTime, launchApp, pressButton, selectTab, storeSession } from '../support/app';
import { buildImport } from '../support/builders';
import { getRequests, setResponse } from '../support/network';

jest.mock('expo-document-picker');
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

async function chooseFile() {
  await pressButton(/^Import history/);
  await pressButton('Choose a file');
}

/** Makes the document picker return a copy in the cache directory, as it does on a phone. */
function setPickedFile(size = 1000) {
  const copy = new File(Paths.cache, 'copy.opml');
  copy.create({ overwrite: true });
  jest.mocked(getDocumentAsync).mockResolvedValue({
    canceled: false,
    assets: [{ uri: copy.uri, name: 'overcast.opml', size, lastModified: 0 }],
  });
  return copy;
}

beforeEach(async () => {
  storeSession();
  setResponse('POST /imports', { status: 201, body: buildImport() });
  launchApp('/settings');
  await screen.findByRole('heading', { name: 'Settings' });
});

describe('import', () => {
  it('leaves the multipart encoding of the file to the native module', async () => {
    const { uri } = setPickedFile();

    await chooseFile();
    await screen.findByRole('heading', { name: 'Overcast import' });

    const { headers, body } = getRequests('POST /imports')[0]!;
    expect(headers).not.toHaveProperty('content-type');
    expect((body as FormData).getAll('file')).toEqual([
      { uri, name: 'overcast.opml', type: 'application/octet-stream' },
    ]);
  });

  it('deletes the picker’s copy after the upload', async () => {
    const copy = setPickedFile();

    await chooseFile();
    await screen.findByRole('heading', { name: 'Overcast import' });

    expect(copy.exists).toBe(false);
  });

  it('does not open the preview over another tab', async () => {
    setResponse('POST /imports', { status: 201, body: buildImport(), delayMs: 5000 });
    setPickedFile();
    await chooseFile();

    await selectTab('Feed');
    await advanceTime(5000);

    expect(screen.getByRole('heading', { name: 'Feed' })).toBeOnTheScreen();
  });

  it('refuses a file past 100 MB without sending it', async () => {
    setPickedFile(100 * 1024 ** 2 + 1);

    await chooseFile();

    expect(await screen.findByText(/^This file is larger than 100 MB/)).toBeOnTheScreen();
    expect(getRequests('POST /imports')).toEqual([]);
  });

  it('sends nothing when the picker is cancelled', async () => {
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

    await chooseFile();
    await advanceTime(1000);

    expect(screen.getByRole('button', { name: 'Choose a file' })).toBeEnabled();
    expect(getRequests('POST /imports')).toEqual([]);
  });
});

describe('export', () => {
  it('shares a file with the exact bytes of the response', async () => {
    const content = Buffer.from('\ufeffreview\r\nCafé\r\n');
    setResponse('GET /me/export', { body: content });

    await pressButton(/^Export logs/);

    const file = new File(Paths.cache, 'exports', 'afterlisten.csv');
    await waitFor(() =>
      expect(shareAsync).toHaveBeenCalledWith(file.uri, { mimeType: 'text/csv' }),
    );
    expect(Buffer.from(file.bytesSync())).toEqual(content);
  });

  it('shares nothing when the response arrives after a sign-out', async () => {
    setResponse('GET /me/export', { body: Buffer.from('review') });
    await pressButton(/^Export logs/);

    act(() => setSession(null));
    await advanceTime(1000);

    expect(getRequests('GET /me/export')).toHaveLength(1);
    expect(shareAsync).not.toHaveBeenCalled();
  });

  it('shares nothing when the request fails', async () => {
    await pressButton(/^Export everything/);

    expect(await screen.findByText(/^Couldn’t export your data/)).toBeOnTheScreen();
    expect(shareAsync).not.toHaveBeenCalled();
  });
});

it('applies the chosen theme to native views', async () => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

  fireEvent.press(screen.getByText('Dark'));

  await waitFor(() => expect(setColorScheme).toHaveBeenLastCalledWith('dark'));
});

it('reports a link that no app can open', async () => {
  jest.mocked(Linking.openURL).mockRejectedValueOnce(new Error('No activity handles the intent.'));

  await pressButton('Terms');

  expect(await screen.findByText('Couldn’t open the link')).toBeOnTheScreen();
});
