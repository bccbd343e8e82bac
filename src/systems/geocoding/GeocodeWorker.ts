// TODO: implement.
import type { SystemContext } from '@/systems/SystemContext';

export function startGeocodeWorker(_context: SystemContext): void {}
