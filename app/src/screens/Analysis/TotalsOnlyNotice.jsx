import {useTranslation} from 'react-i18next';
import {Button, Notice} from '../../components/index.js';
import {RouteConsentNotice} from '../../components/sources/HealthNotices.jsx';
import {describeError} from '../../i18n/describeError.js';

/** Says why the analysis has no recording, and offers the remedies. `onPasteSplits` is absent once it has splits. */
export function TotalsOnlyNotice({status, error, onRetry, onEditResult, onPasteSplits}) {
  const {t} = useTranslation();
  if (error?.code === 'healthRouteLocked')
    return <RouteConsentNotice error={error} onGranted={onRetry} />;
  return (
    <Notice
      tone={error ? 'warning' : 'neutral'}
      title={t('analysis.totalsOnly.title', {context: onPasteSplits ? undefined : 'unused'})}
      message={t(`analysis.totalsOnly.${status}`, {reason: error && describeError(error)})}
    >
      <Button
        variant="link"
        label={t(error ? 'common.retry' : 'analysis.totalsOnly.link')}
        onPress={error ? onRetry : onEditResult}
      />
      {onPasteSplits && (
        <Button variant="link" label={t('analysis.officialSplits.paste')} onPress={onPasteSplits} />
      )}
    </Notice>
  );
}
