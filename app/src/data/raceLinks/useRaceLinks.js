import {RACE_LINK_PERIODS, getRaceStartMs} from '@ridgepace/shared';
import {useEffect} from 'react';
import {useStore} from 'zustand';
import {i18n} from '../../i18n/index.js';
import {useRuntime, useSessionState} from '../contexts.js';
import {useNowMs} from '../useClock.js';
import {useDatabaseValue} from '../useDatabaseValue.js';
import {findLinkUrl, isSharedUntilFinish, listRaceLinks} from './raceLinkState.js';

export const useRaceLinks = raceId => useDatabaseValue(database => listRaceLinks(database, raceId));

/** The URL of this phone's link for `role`, or null. */
export const useLinkUrl = (raceId, role) =>
  useDatabaseValue(database => findLinkUrl(database, raceId, role));

/** `[isUntilFinish, saveChoice]`. */
export function useUntilFinish(raceId) {
  const {database} = useRuntime();
  return [
    useDatabaseValue(() => isSharedUntilFinish(database, raceId)),
    isUntilFinish => database.saveRecord('sharingSettings', {id: raceId, isUntilFinish}),
  ];
}

/** Fetches the links of other phones on mount. A link can be created from `availableFromMs`. */
export function useRaceLinkActions(race) {
  const {raceLinks, services} = useRuntime();
  const {user} = useSessionState();
  const availableFromMs = getRaceStartMs(race) - RACE_LINK_PERIODS.beforeStartMs;
  const isTooEarly = useNowMs() < availableFromMs;
  useEffect(() => void raceLinks.refreshLinks(), [raceLinks]);

  const sendLink = (role, url) =>
    services.shareSheet.shareText({
      title: i18n.t('sharing.invitation.title', {name: race.name}),
      message: `${i18n.t(`raceLinks.roles.${role}.invitation`, {name: race.name})} ${url}`,
    });

  return {
    availableFromMs,
    isTooEarly,
    canCreate: !isTooEarly && Boolean(user?.isEmailConfirmed),
    isOutdated: useStore(raceLinks.store, state => state.isOutdated),
    sendLink,
    createLink: async role => sendLink(role, await raceLinks.createLink(race.id, role)),
    revokeLink: raceLinks.revokeLink,
  };
}
