import { type Observable, observable } from '@legendapp/state';
import { z } from 'zod';

const permissionSchema = z.enum(['granted', 'denied']).default('granted');

/** The conditions that the fakes simulate. Each field is a URL parameter and a preview control. */
export const deviceStateSchema = z.object({
  camera: z
    .enum(['granted', 'denied', 'cancelled', 'unavailable', 'processDeath'])
    .default('granted')
    .describe('Camera'),
  location: permissionSchema.describe('Location access'),
  gallery: permissionSchema.describe('Gallery access'),
  gps: z.enum(['accurate', 'weak', 'none']).default('accurate').describe('GPS signal'),
  lat: z.coerce.number().min(-90).max(90).default(45.7163).describe('Latitude'),
  lon: z.coerce.number().min(-180).max(180).default(-121.7017).describe('Longitude'),
  network: z.enum(['online', 'offline']).default('online').describe('Network'),
  disk: z.enum(['free', 'full', 'stalled']).default('free').describe('Disk'),
  database: z.enum(['readable', 'locked']).default('readable').describe('Database at launch'),
  originals: z.enum(['intact', 'missing', 'oversized']).default('intact').describe('Picture files'),
  mapsKey: z.enum(['present', 'missing']).default('present').describe('Maps key'),
  mapsApps: z.enum(['standard', 'all', 'none']).default('standard').describe('Maps apps'),
  purchase: z
    .enum(['success', 'slow', 'cancelled', 'pending', 'unavailable', 'owned', 'approved'])
    .default('success')
    .describe('Purchase'),
});

export type DeviceState = z.output<typeof deviceStateSchema>;

export function createDeviceState(values: Record<string, unknown>): Observable<DeviceState> {
  return observable(deviceStateSchema.parse(values));
}
