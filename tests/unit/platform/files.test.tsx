import type { DocumentPickerResult } from 'expo-document-picker';
// Under jest-expo this is the real library over its maker's in-memory disk.
import * as fileSystem from 'expo-file-system';

import { createFiles } from '@src/platform/files';

const { Directory, File, Paths } = fileSystem;

const put = (text: string, ...path: string[]) => {
  const file = new File(Paths.cache, ...path);
  file.create({ intermediates: true });
  file.write(text);
  return file;
};

const filesIn = (folder: fileSystem.Directory): string[] =>
  folder.list().flatMap((entry) => (entry instanceof Directory ? filesIn(entry) : [entry.name]));

const setUp = (...picks: string[]) => {
  const shared: { text: string; mimeType?: string }[] = [];
  const shareAsync = jest.fn(async (uri: string, options?: { mimeType?: string }) => {
    shared.push({ text: await new File(uri).text(), mimeType: options?.mimeType });
  });
  const getDocumentAsync = jest.fn(async (): Promise<DocumentPickerResult> => {
    const text = picks.shift();
    if (text === undefined) return { canceled: true, assets: null };
    const { uri } = put(text, 'DocumentPicker', `copy-${picks.length}.json`);
    return { canceled: false, assets: [{ uri, name: 'backup.json', lastModified: 0 }] };
  });
  const files = createFiles({ fileSystem, picker: { getDocumentAsync }, sharing: { shareAsync } });
  return { files, shared, shareAsync, getDocumentAsync };
};

const csv = (...parts: string[]) => ({
  name: 'sessions.csv',
  mimeType: 'text/csv' as const,
  parts,
});

afterEach(() => Paths.cache.list().forEach((entry) => entry.delete()));

test('a shared file is its parts in order, and replaces the last of that name', async () => {
  const { files, shared } = setUp();
  await files.share(csv('sessão,', '−8\r\n'));
  await files.share(csv('new'));
  await files.share(csv());
  expect(shared).toEqual(
    ['sessão,−8\r\n', 'new', ''].map((text) => ({ text, mimeType: 'text/csv' })),
  );
});

test('a picked file has its own name, and a size even when the picker gives none', async () => {
  const picked = await setUp('{"é":1}').files.pick();
  expect(picked).toMatchObject({ name: 'backup.json', sizeBytes: 8 });
  expect(await picked?.text()).toBe('{"é":1}');
});

test('a cancelled pick is null', async () => {
  expect(await setUp().files.pick()).toBeNull();
});

test('a failure of the share sheet or the picker reaches the caller', async () => {
  const { files, shareAsync, getDocumentAsync } = setUp();
  shareAsync.mockRejectedValue(new Error('Another share request is being processed'));
  getDocumentAsync.mockRejectedValue(new Error('Failed to read the selected document'));
  await expect(files.share(csv('a'))).rejects.toThrow('share request');
  await expect(files.pick()).rejects.toThrow('selected document');
});

test('picked copies do not pile up', async () => {
  const { files } = setUp('first', 'second');
  await files.pick();
  await files.pick();
  expect(filesIn(Paths.cache)).toEqual(['copy-0.json']);
});

test('clearing removes shared and picked copies and nothing else, and can be repeated', async () => {
  const { files } = setUp('backup');
  put('font', 'font.ttf');
  await files.share(csv('a'));
  await files.pick();
  expect(filesIn(Paths.cache)).toHaveLength(3);

  await files.clearLeftovers();
  await files.clearLeftovers();
  expect(filesIn(Paths.cache)).toEqual(['font.ttf']);
});
