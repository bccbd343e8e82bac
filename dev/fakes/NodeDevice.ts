import { createDeviceState } from './DeviceState';
import { createFakeServices } from './FakeServices';
import { createNodeHost } from './NodeHost';

/** An empty fake phone for a script, on which the app has not started. */
export async function createNodeDevice() {
  const { default: initializeSqlite } = await import('@sqlite.org/sqlite-wasm');
  const host = createNodeHost(await initializeSqlite());
  return { host, services: createFakeServices(host, createDeviceState({})) };
}
