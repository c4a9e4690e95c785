import Backpack from 'lucide-react-native/icons/backpack';
import Droplet from 'lucide-react-native/icons/droplet';
import Footprints from 'lucide-react-native/icons/footprints';
import Users from 'lucide-react-native/icons/users';

export const FLAG_ICONS = {
  hasWater: Droplet,
  hasCrewAccess: Users,
  hasDropBag: Backpack,
  hasPacer: Footprints,
};

/** The tone, which is also a colour token, of each cut-off status. */
export const CUTOFF_TONES = {
  clear: 'accent',
  atRisk: 'warning',
  missed: 'danger',
  suspect: 'warning',
};
