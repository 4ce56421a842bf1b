/** Fails as an MMKV write does when the phone's storage is full. */
export function throwStorageError() {
  throw new Error('Failed to set value for key');
}
