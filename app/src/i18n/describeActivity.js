import {getLocalDate, isFromFile} from '@ridgepace/shared';
import {formatDate, formatDateTime} from './formatters.js';
import {i18n} from './index.js';

export const getActivityTitle = ({name, kind}) => name || i18n.t(`activities.kinds.${kind}`);

export function formatActivityStart({startAt, isStartTimeHidden}, dateStyle) {
  return isStartTimeHidden
    ? formatDate(getLocalDate(startAt), dateStyle)
    : formatDateTime(startAt, dateStyle);
}

export function getOriginLabel(member, healthStoreName) {
  const {source} = member;
  if (source === 'health') return i18n.t(`activities.origins.${healthStoreName}`);
  return i18n.t(`activities.origins.${isFromFile(member) ? 'file' : source}`);
}
