/** The fakes resolve in microtasks, so all work that they started has finished after one macrotask. */
export function flushPromises() {
  return new Promise((resolve) => setImmediate(resolve));
}
