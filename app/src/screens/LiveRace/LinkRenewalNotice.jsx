import {useTranslation} from 'react-i18next';
import {Notice} from '../../components/index.js';
import {usePositionSharing} from '../../data/live/sharing/usePositionSharing.js';
import {formatRaceTime} from '../../i18n/formatters.js';
import {RenewLinkButton} from './RenewLinkButton.jsx';

/** Offers a new follow link in one tap, from the last hour of the current one. Otherwise renders nothing. */
export function LinkRenewalNotice({race}) {
  const {t} = useTranslation();
  const {linkStatus, expiresAtMs, startSharing} = usePositionSharing({race});
  if (['none', 'active', 'extended'].includes(linkStatus)) return null;
  return (
    <Notice
      tone="warning"
      title={t(`sharing.renewal.${linkStatus}`, {time: formatRaceTime(race, expiresAtMs)})}
      message={t('sharing.renewal.message')}
    >
      <RenewLinkButton onRenew={startSharing} />
    </Notice>
  );
}
