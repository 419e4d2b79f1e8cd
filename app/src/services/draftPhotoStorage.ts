import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

/**
 * Keeps a draft's photo in the documents directory, since the system can empty the cache. Its
 * reference is a file name, because iOS moves that directory on an update. Any URI is also a
 * reference, to itself.
 */
export interface DraftPhotoStorage {
  savePhoto(uri: string): Promise<string>;
  getUri(reference: string): string;
  deletePhotos(): void;
}

export function createDraftPhotoStorage(
  memberId: string,
  reportError: (error: unknown) => void,
): DraftPhotoStorage {
  const getDirectory = (): Directory => new Directory(Paths.document, `draft-${memberId}`);

  return {
    async savePhoto(uri) {
      if (!uri.startsWith('file:')) return uri;
      try {
        const file = new File(uri);
        const directory = getDirectory();
        directory.create({ idempotent: true });
        await file.copy(directory, { overwrite: true });
        return file.name;
      } catch (error) {
        reportError(error);
        return uri;
      }
    },
    getUri: (reference) =>
      reference.includes(':') ? reference : new File(getDirectory(), reference).uri,
    deletePhotos() {
      if (Platform.OS === 'web') return;
      try {
        const directory = getDirectory();
        if (directory.exists) directory.delete();
      } catch (error) {
        reportError(error);
      }
    },
  };
}
