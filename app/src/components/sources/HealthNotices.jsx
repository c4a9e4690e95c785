import Route from 'lucide-react-native/icons/route';
import {useTranslation} from 'react-i18next';
import {useHealthActions} from '../../data/sources/health/useHealthActions.js';
import {describeError} from '../../i18n/describeError.js';
import {Button, Notice, useAction} from '../index.js';

/** `code` is one of HEALTH_SETTINGS_ERROR_CODES. */
export function HealthSettingsNotice({code}) {
  const {t} = useTranslation();
  const [openSettings] = useAction(useHealthActions().openSettings);
  return (
    <Notice tone="warning" message={describeError({code})}>
      <Button variant="link" label={t(`health.remedies.${code}`)} onPress={openSettings} />
    </Notice>
  );
}

/** Asks Health Connect for the route that the 'healthRouteLocked' `error` names. */
export function RouteConsentNotice({error, onGranted}) {
  const {t} = useTranslation();
  const {requestRoute} = useHealthActions();
  const [requestConsent, isPending] = useAction(async () => {
    if (await requestRoute(error.details.activityId)) onGranted();
  });
  return (
    <Notice icon={Route} message={describeError(error)}>
      <Button
        variant="link"
        label={t('health.remedies.healthRouteLocked')}
        isPending={isPending}
        onPress={requestConsent}
      />
    </Notice>
  );
}
