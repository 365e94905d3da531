import { shareAsync } from 'expo-sharing';
import { deviceFileSharer } from '../deviceFileSharer';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

it('passes the URI and the MIME type to the share sheet', async () => {
  await deviceFileSharer.shareFile('file:///cache/shared/1.zip', 'application/zip');

  expect(shareAsync).toHaveBeenCalledWith('file:///cache/shared/1.zip', { mimeType: 'application/zip' });
});
