/** A durable map of strings. Every method can reject. */
export interface StorageService {
  listKeys: () => Promise<readonly string[]>;
  /** Returns one value per key, in order, with null for a missing row. */
  readRows: (keys: string[]) => Promise<(string | null)[]>;
  writeRows: (rows: [key: string, value: string][]) => Promise<void>;
  removeRows: (keys: string[]) => Promise<void>;
}
