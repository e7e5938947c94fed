import AsyncStorage from "@react-native-async-storage/async-storage";

import type { StorageService } from "./StorageService";

export function createDeviceStorageService(): StorageService {
  return {
    listKeys: () => AsyncStorage.getAllKeys(),
    async readRows(keys) {
      const rows = await AsyncStorage.multiGet(keys);
      return rows.map(([, value]) => value ?? null);
    },
    writeRows: (rows) => AsyncStorage.multiSet(rows),
    removeRows: (keys) => AsyncStorage.multiRemove(keys),
  };
}
