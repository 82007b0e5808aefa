import Share from 'react-native-share';

import {sharing} from './sharing';

jest.mock('react-native-share', () => ({open: jest.fn()}));

const file = {
  fileName: 'Sales 6/12.csv',
  mimeType: 'text/csv; charset=utf-8',
  base64Content: 'YSxi',
};

it.each([
  ['the content as a data URL', {urls: ['data:text/csv;base64,YSxi']}],
  ['under a sanitized file name', {filenames: ['Sales 6-12.csv']}],
  ['from internal storage', {useInternalStorage: true}],
  ['without failing on dismissal', {failOnCancel: false}],
])('shares %s', async (_name, expectedOptions) => {
  await sharing.shareFile(file);

  expect(Share.open).toHaveBeenLastCalledWith(
    expect.objectContaining(expectedOptions),
  );
});

it('shares text as a message', async () => {
  await sharing.shareText('API key: 123');

  expect(Share.open).toHaveBeenLastCalledWith({
    message: 'API key: 123',
    failOnCancel: false,
  });
});
