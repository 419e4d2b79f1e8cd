import { File, Paths } from 'expo-file-system';

import { createDraftPhotoStorage } from './draftPhotoStorage';

it('keeps a photo after the system empties the cache, until the draft deletes it', async () => {
  const reportError = jest.fn();
  const photoStorage = createDraftPhotoStorage('ana', reportError);
  const cachedFile = new File(Paths.cache, 'photo.jpg');
  cachedFile.create();
  cachedFile.write('pixels');

  const reference = await photoStorage.savePhoto(cachedFile.uri);
  cachedFile.delete();
  const savedFile = new File(photoStorage.getUri(reference));

  expect(reference).toBe('photo.jpg');
  expect(await savedFile.text()).toBe('pixels');
  photoStorage.deletePhotos();
  expect(savedFile.exists).toBe(false);
  expect(reportError).not.toHaveBeenCalled();
});
