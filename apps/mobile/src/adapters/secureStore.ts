/** Small secrets in the system keychain. Keys hold letters, digits, `.`, `-` and `_`. */
export interface SecureStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  deleteItem(key: string): Promise<void>;
}
