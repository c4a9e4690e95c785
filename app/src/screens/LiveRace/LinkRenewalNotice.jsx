import Link from 'lucide-react-native/icons/link';
import {useTranslation} from 'react-i18next';
import {Button, Notice, useAction} from '../../components/index.js';
import {usePositionSharing} from '../../data/sharing/usePositionSharing.js';
import {formatRaceTime} from '../../i18n/formatters.js';
import {useTheme} from '../../theme/index.js';

/** Offers a new follow link in one tap, from the last hour of the current one. Otherwise renders nothing. */
export function LinkRenewalNotice({race}) {
  const {t} = useTranslation();
  const {spacing} = useTheme();
  const {linkStatus, expiresAtMs, startSharing} = usePositionSharing({race});
  const [renewLink, isPending] = useAction(startSharing);
  if (linkStatus === 'none' || linkStatus === 'active') return null;
  return (
    <Notice
      tone="warning"
      title={t(`sharing.renewal.${linkStatus}`, {time: formatRaceTime(race, expiresAtMs)})}
      message={t('sharing.renewal.message')}
    >
      <Button
        isCompact
        variant="secondary"
        icon={Link}
        label={t('sharing.renewal.action')}
        isPending={isPending}
        style={{marginTop: spacing.xs}}
        onPress={renewLink}
      />
    </Notice>
  );
}
