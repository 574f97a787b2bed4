// The real zustand, plus a way to put every store back as a fresh process would find it.
const zustand = jest.requireActual('zustand');
const stores = [];

function createRemembered(initializer) {
  const store = zustand.create(initializer);
  stores.push(store);
  return store;
}

export const { createStore, useStore } = zustand;

export const create = (initializer) =>
  initializer ? createRemembered(initializer) : createRemembered;

export function forgetMemory() {
  for (const store of stores) store.setState(store.getInitialState(), true);
}
