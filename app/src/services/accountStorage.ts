import AsyncStorage from '@react-native-async-storage/async-storage';

/** `cache` holds copies of server data. The other records exist only on this device. */
const RECORD_NAMES = {
  cache: ['member', 'deck'],
  all: ['member', 'deck', 'queue', 'draft'],
} as const;
type RecordName = (typeof RECORD_NAMES.all)[number];
export type EraseScope = keyof typeof RECORD_NAMES;

/** The JSON records that one account keeps on this device. No method rejects. */
export interface AccountStorage {
  read<Value>(name: RecordName): Promise<Value | null>;
  write(name: RecordName, value: unknown): Promise<void>;
  /** Deletes the records in `scope` and ignores later writes. */
  erase(scope: EraseScope): Promise<void>;
}

export function createAccountStorage(
  memberId: string,
  reportError: (error: unknown) => void,
): AccountStorage {
  const getKey = (name: RecordName): string => `fairsies:v1:${memberId}:${name}`;
  let isErased = false;

  return {
    async read(name) {
      try {
        return JSON.parse((await AsyncStorage.getItem(getKey(name))) ?? 'null');
      } catch (error) {
        reportError(error);
        return null;
      }
    },
    async write(name, value) {
      if (isErased) return;
      await AsyncStorage.setItem(getKey(name), JSON.stringify(value)).catch(reportError);
    },
    async erase(scope) {
      isErased = true;
      await AsyncStorage.multiRemove(RECORD_NAMES[scope].map(getKey)).catch(reportError);
    },
  };
}
