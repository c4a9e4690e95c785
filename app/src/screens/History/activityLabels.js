import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Footprints from 'lucide-react-native/icons/footprints';
import Mountain from 'lucide-react-native/icons/mountain';
import Trees from 'lucide-react-native/icons/trees';
import {getLocalDate} from '@ridgepace/shared';
import {formatDate, formatDateTime} from '../../i18n/formatters.js';
import {i18n} from '../../i18n/index.js';

export const KIND_ICONS = {run: Footprints, trail: Mountain, hike: Trees, strength: Dumbbell};

export const getActivityTitle = ({name, kind}) => name || i18n.t(`activities.kinds.${kind}`);

export function formatActivityStart({startAt, isStartTimeHidden}, dateStyle) {
  return isStartTimeHidden
    ? formatDate(getLocalDate(startAt), dateStyle)
    : formatDateTime(startAt, dateStyle);
}

export function getOriginLabel({source, externalId}) {
  return i18n.t(`activities.origins.${source === 'manual' && externalId ? 'file' : source}`);
}

export const joinLabels = labels => labels.filter(Boolean).join(' · ');
