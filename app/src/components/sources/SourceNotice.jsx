import Clock from 'lucide-react-native/icons/clock';
import {useTranslation} from 'react-i18next';
import {HEALTH_SETTINGS_ERROR_CODES} from '../../data/sources/health/createHealthSource.js';
import {describeError} from '../../i18n/describeError.js';
import {formatDateTime} from '../../i18n/formatters.js';
import {Button, Notice} from '../index.js';
import {HealthSettingsNotice} from './HealthNotices.jsx';

/** What keeps `source` from importing, with the next step. Renders nothing if it works. */
export function SourceNotice({source}) {
  const {t} = useTranslation();
  const {name, status, error, resumeAtMs, connectionErrorCode} = source;

  const errorCode = status === 'connected' ? error?.code : connectionErrorCode;
  if (HEALTH_SETTINGS_ERROR_CODES.includes(errorCode))
    return <HealthSettingsNotice code={errorCode} />;
  if (connectionErrorCode) {
    return <Notice tone="warning" message={describeError({code: connectionErrorCode})} />;
  }
  if (status === 'expired' || status === 'revoked') {
    return <Notice tone="warning" message={t(`sources.strava.${status}`)} />;
  }
  if (status !== 'connected' || source.isImporting) return null;
  if (error) {
    const noticeProps = resumeAtMs
      ? {
          tone: 'warning',
          icon: Clock,
          message: t('sources.paused', {
            sourceName: t(`sources.${name}.name`),
            time: formatDateTime(resumeAtMs, 'weekday'),
          }),
        }
      : {tone: 'danger', message: describeError(error)};
    return (
      <Notice {...noticeProps}>
        <Button variant="link" label={t('common.retry')} onPress={source.importActivities} />
      </Notice>
    );
  }
  const isEmpty = source.lastSyncMs !== null && source.importedCount + source.skippedCount === 0;
  return (
    isEmpty && <Notice title={t('sources.nothingFound')} message={t(`sources.${name}.empty`)} />
  );
}
