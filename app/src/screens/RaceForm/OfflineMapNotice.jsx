import {useTranslation} from 'react-i18next';
import {Notice} from '../../components/index.js';
import {useOfflineMap} from '../../data/offlineMaps/useOfflineMap.js';

const DOWNLOADED_STATUSES = ['ready', 'incomplete', 'downloading'];

/** For a saved `race` whose course the form replaces or removes. */
export function OfflineMapNotice({race}) {
  const {t} = useTranslation();
  const offlineMap = useOfflineMap(race);
  if (!DOWNLOADED_STATUSES.includes(offlineMap?.status)) return null;
  return <Notice tone="warning" message={t('racePlan.notices.offlineMapRemoved')} />;
}
