import { launchSystems } from 'test/helpers/testDevice';
import { runStartupMaintenance } from '@/systems/Startup';
import { yieldToEventLoop } from '@/systems/tasks/Tasks';
import { createDeviceState } from '../../dev/fakes/DeviceState';
import { createFakeServices } from '../../dev/fakes/FakeServices';
import { createNodeHost } from '../../dev/fakes/NodeHost';

const SYNCHRONOUS_METHOD_NAMES = ['getFileUri', 'readBytes', 'writeLibraryFile', 'closeConnection'];

function cloneDevice(source) {
  const host = createNodeHost(globalThis.sqlite, source.host.databaseFile.exportSnapshot());
  for (const [path, file] of source.host.fileStore) {
    host.fileStore.set(path, file);
  }
  const device$ = createDeviceState({ network: 'offline' });
  return { host, device$, services: createFakeServices(host, device$) };
}

/** Returns a copy of `service` whose asynchronous methods first wait for `beforeStep`. */
function interceptMethods(service, beforeStep) {
  const interceptedService = { ...service };
  for (const [name, method] of Object.entries(service)) {
    if (typeof method === 'function' && !SYNCHRONOUS_METHOD_NAMES.includes(name)) {
      interceptedService[name] = (...parameters) => beforeStep().then(() => method(...parameters));
    }
  }
  return interceptedService;
}

function interceptSteps(services, beforeStep) {
  return {
    ...services,
    files: interceptMethods(services.files, beforeStep),
    imageEditor: interceptMethods(services.imageEditor, beforeStep),
    openSqlDriver: async () => interceptMethods(await services.openSqlDriver(), beforeStep),
  };
}

async function launchApp(device) {
  const context = await launchSystems(device);
  await runStartupMaintenance(context);
  return context;
}

/**
 * Runs `operation` on a copy of `sourceDevice` with a fault at one file or SQL step, then launches
 * the app again. `fault` is 'error' or 'processDeath'. `isReportedDone` tells whether the
 * operation resolved, and `wasInjected` is false when it has no step `faultIndex`.
 */
export async function runWithFault(sourceDevice, operation, { fault, faultIndex }) {
  const device = cloneDevice(sourceDevice);
  let stepCount = 0;
  let isArmed = false;
  let reportDeath = null;
  const death = new Promise((resolve) => {
    reportDeath = () => resolve(false);
  });

  async function beforeStep() {
    const stepIndex = isArmed ? stepCount++ : -1;
    if (fault === 'error' && stepIndex === faultIndex) {
      throw new Error(`Injected error at step ${faultIndex}`);
    }
    if (fault === 'processDeath' && stepIndex >= faultIndex) {
      reportDeath();
      await device.host.terminateProcess();
    }
  }

  const services = interceptSteps(device.services, beforeStep);
  const context = await launchApp({ ...device, services });
  isArmed = true;
  const outcome = operation(context).then(
    () => true,
    () => false
  );
  const isReportedDone = await Promise.race([outcome, death]);
  // The file deletions that follow a commit are steps too.
  await yieldToEventLoop();
  return { context: await launchApp(device), isReportedDone, wasInjected: stepCount > faultIndex };
}
