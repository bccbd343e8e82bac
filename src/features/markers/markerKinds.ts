import type { LucideIcon } from 'lucide-react-native';
import Flag from 'lucide-react-native/icons/flag';
import Flower2 from 'lucide-react-native/icons/flower-2';
import MapPin from 'lucide-react-native/icons/map-pin';
import Signpost from 'lucide-react-native/icons/signpost';
import SquareParking from 'lucide-react-native/icons/square-parking';
import type { MarkerKind } from '@/types/Models';

export const MARKER_KINDS: Record<MarkerKind, { label: string; icon: LucideIcon }> = {
  sighting: { label: 'Plant sighting', icon: Flower2 },
  trailhead: { label: 'Trailhead', icon: Signpost },
  parking: { label: 'Parking', icon: SquareParking },
  waypoint: { label: 'Waypoint', icon: Flag },
  other: { label: 'Other', icon: MapPin },
};
