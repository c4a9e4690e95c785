import Link from 'lucide-react-native/icons/link';
import {useTranslation} from 'react-i18next';
import {Button, useAction} from '../../components/index.js';
import {useTheme} from '../../theme/index.js';

export function RenewLinkButton({onRenew}) {
  const {t} = useTranslation();
  const {spacing} = useTheme();
  const [renewLink, isPending] = useAction(onRenew);
  return (
    <Button
      isCompact
      variant="secondary"
      icon={Link}
      label={t('sharing.renewal.action')}
      isPending={isPending}
      style={{marginTop: spacing.xs, marginBottom: spacing.md}}
      onPress={renewLink}
    />
  );
}
