import type { Observable } from '@legendapp/state';
import type { Services } from '@/types/Services';
import type { DeviceState } from './DeviceState';
import { FakeDatePicker } from './FakeDatePicker';
import { FakeMapView } from './FakeMapView';

/** Adds the map and the date picker to `services`. `mapsKey` is read once, as at build time. */
export function addFakeViews(services: Services, device$: Observable<DeviceState>): void {
  services.MapView = device$.mapsKey.peek() === 'present' ? FakeMapView : null;
  services.DatePicker = FakeDatePicker;
}
