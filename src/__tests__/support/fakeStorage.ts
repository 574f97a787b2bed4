// Stands in for AsyncStorage. It lives on globalThis so that it outlasts jest.resetModules().
function createFakeStorage() {
  const storage = {
    values: new Map(),
    /** Called before each read or write. Throw from one to make that call fail. */
    beforeRead: (_key) => {},
    beforeWrite: (_key, _text) => {},
    wipe() {
      storage.values.clear();
      storage.beforeRead = () => {};
      storage.beforeWrite = () => {};
    },
    put(key, value) {
      storage.values.set(key, JSON.stringify({ version: 1, value }));
    },
    get(key) {
      return storage.values.has(key) ? JSON.parse(storage.values.get(key)).value : undefined;
    },
    api: {
      async getItem(key) {
        await storage.beforeRead(key);
        return storage.values.get(key) ?? null;
      },
      async setItem(key, text) {
        await storage.beforeWrite(key, text);
        storage.values.set(key, text);
      },
      getAllKeys: async () => [...storage.values.keys()],
      async multiRemove(keys) {
        for (const key of keys) {
          await storage.beforeWrite(key, null);
          storage.values.delete(key);
        }
      },
    },
  };
  return storage;
}

export const fakeStorage = (globalThis.fakeStorage ??= createFakeStorage());
