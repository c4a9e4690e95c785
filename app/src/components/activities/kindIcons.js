import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Footprints from 'lucide-react-native/icons/footprints';
import Mountain from 'lucide-react-native/icons/mountain';
import Trees from 'lucide-react-native/icons/trees';

export const KIND_ICONS = {run: Footprints, trail: Mountain, hike: Trees, strength: Dumbbell};
