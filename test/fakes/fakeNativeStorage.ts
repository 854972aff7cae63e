/** The native module behind AsyncStorage. The library's own mock omits its merging of concurrent reads. */
export const fakeNativeStorage = {
  values: new Map(),
  unreadableKey: null,
  /** Like iOS, keeps a value in its cache although the write fails. */
  isDiskFull: false,

  getAllKeys(callback) {
    callback(null, [...this.values.keys()]);
  },
  multiGet(keys, callback) {
    if (keys.includes(this.unreadableKey)) return callback([{ message: 'Row too big' }]);
    callback(
      null,
      keys.map((key) => [key, this.values.get(key) ?? null]),
    );
  },
  multiSet(pairs, callback) {
    pairs.forEach(([key, value]) => this.values.set(key, value));
    callback(this.isDiskFull ? [{ message: 'Failed to write value.' }] : null);
  },
  multiRemove(keys, callback) {
    keys.forEach((key) => this.values.delete(key));
    callback(null);
  },
};
