import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { shareSheet } from './shareSheet';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

test('shares text as a file of the given type', async () => {
    await shareSheet.shareTextFile('notes.md', '# Notes', 'text/markdown');

    const [uri, options] = jest.mocked(shareAsync).mock.lastCall!;
    expect(await new File(uri).text()).toBe('# Notes');
    expect(options).toEqual({ mimeType: 'text/markdown' });
});

test('keeps only the last shared text file', async () => {
    await shareSheet.shareTextFile('first.md', '1', 'text/markdown');
    await shareSheet.shareTextFile('second.md', '2', 'text/markdown');

    expect(new Directory(Paths.cache, 'outgoing').list().map((file) => file.name)).toEqual([
        'second.md',
    ]);
});
