import type { Fault } from './CallScheduler';
import type { SimulatedDevice } from './SimulatedDevice';
import type { ActionContext } from './userActions';

const FAULTS: Fault[] = [
  { failingCalls: /./, failureProbability: 0.1 },
  { failingCalls: /setItem/ },
  { failingCalls: /setItem/, failureProbability: 0.4 },
  { failingCalls: /saveVideo/, failureProbability: 0.7 },
  { failingCalls: /render/, failureProbability: 0.5 },
  { failingCalls: /moveFile|delete/, failureProbability: 0.4 },
  { stalledCalls: /saveVideo/ },
  { stalledCalls: /render|thumbnail/ },
  { stalledCalls: /moveFile/ },
];

export function clearFaults(device: SimulatedDevice) {
  device.scheduler.fault = {};
  device.services.fileStorage.setFreeBytes(64_000_000_000);
  device.services.entitlementService.setIsReachable(true);
  device.services.mediaProcessor.setUnsupportedSettings([]);
}

/** What happens to the app from outside, also while it launches or is in the background. */
export const SYSTEM_EVENTS = {
  injectFault({ device, pickElement }) {
    device.scheduler.fault = pickElement(FAULTS);
  },
  stallStorage({ device }) {
    device.scheduler.fault = { stalledCalls: /setItem/ };
  },
  stallFileDeletion({ device }) {
    device.scheduler.fault = { stalledCalls: /deleteFile/ };
  },
  fillDisk({ device }) {
    device.scheduler.fault = { failingCalls: /setItem|saveVideo/ };
    device.services.fileStorage.setFreeBytes(0);
  },
  disconnectStore: ({ device }) => device.services.entitlementService.setIsReachable(false),
  disableHevcEncoder: ({ device }) =>
    device.services.mediaProcessor.setUnsupportedSettings([{ codec: 'HEVC' }]),
  clearFaults: ({ device }) => clearFaults(device),

  enterBackground: ({ device }) => device.appLifecycle.setState('background'),
  enterForeground: ({ device }) => device.appLifecycle.setState('foreground'),
  endSubscription({ device }) {
    device.services.entitlementService.setIsPro(false);
    // The app asks the store on its next return to the foreground.
    device.appLifecycle.setState('background');
  },
  denyPermission: ({ device }) => device.services.photoLibrary.setPermission('denied'),
  grantPermission: ({ device }) => device.services.photoLibrary.setPermission('granted'),
  purgeCache: ({ device }) => device.services.fileStorage.purgeCache(),
  deleteTakeFile({ device, take }) {
    if (take) {
      device.oracle.damagedTakeIds.add(take.id);
      void device.services.fileStorage.deleteFile(take.fileUri);
    }
  },
} satisfies Record<string, (context: ActionContext) => unknown>;
