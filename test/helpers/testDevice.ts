import { startSystems } from '@/systems/Startup';
import { createDeviceState } from '../../dev/fakes/DeviceState';
import { createFakeServices } from '../../dev/fakes/FakeServices';
import { createNodeHost } from '../../dev/fakes/NodeHost';

/** A fake phone on which the app has never run. `state` sets fields of `deviceStateSchema`. */
export function createTestDevice(state = {}) {
  const host = createNodeHost(globalThis.sqlite);
  const device$ = createDeviceState(state);
  return { host, device$, services: createFakeServices(host, device$) };
}

/** Runs the app's startup on `device` without a UI. The result is a `SystemContext`. */
export async function launchSystems(device) {
  const { context, recoveredCaptureCount } = await startSystems(device.services);
  return { ...device, database: context.database, recoveredCaptureCount };
}

export function createTestContext(state = {}) {
  return launchSystems(createTestDevice(state));
}

export async function createTestDatabase() {
  const { database } = await createTestContext();
  return database;
}

/** The paths of the device's non-empty files below `directory`. */
export function listFilePaths({ host }, directory = '') {
  return [...host.fileStore]
    .filter(([path, file]) => path.startsWith(`${directory}/`) && file.bytes.length > 0)
    .map(([path]) => path);
}
