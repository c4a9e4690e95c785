import {i18n} from '../../i18n/index.js';
import {requestConfirmation} from '../index.js';

/** Runs `startRecording`. If location is refused, offers the system settings and resolves to false. */
export async function startOrPromptForLocation(startRecording, linking) {
  try {
    await startRecording();
    return true;
  } catch (error) {
    if (error.code !== 'locationRefused') throw error;
    const {permission} = error.details;
    const shouldOpenSettings = await requestConfirmation({
      title: i18n.t(`live.location.${permission}.title`),
      message: i18n.t(`live.location.${permission}.message`),
      confirmLabel: i18n.t('common.openSettings'),
      cancelLabel: i18n.t('live.location.notNow'),
    });
    if (shouldOpenSettings) await linking.openSettings();
    return false;
  }
}
