import Check from 'lucide-react-native/icons/check';
import EyeOff from 'lucide-react-native/icons/eye-off';
import QrCode from 'lucide-react-native/icons/qr-code';
import Share2 from 'lucide-react-native/icons/share-2';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Badge,
  Button,
  Card,
  Column,
  IconButton,
  IconLabel,
  Row,
  Text,
  requestConfirmation,
  useAction,
} from '../../components/index.js';
import {useLinkUrl, useRaceLinks} from '../../data/raceLinks/useRaceLinks.js';
import {formatDateTime} from '../../i18n/formatters.js';
import {QrCodeSheet} from './QrCodeSheet.jsx';

const FAMILY_CONTENT = ['schedule', 'progress', 'position'];
const CONTENT_BY_ROLE = {crew: [...FAMILY_CONTENT, 'notes', 'entries'], family: FAMILY_CONTENT};

function LinkRow({link, onRevoke}) {
  const {t} = useTranslation();
  const [revokeLink, isPending] = useAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: t('raceLinks.revoke.title'),
      message: t('raceLinks.revoke.message'),
      confirmLabel: t('raceLinks.revoke.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) await onRevoke(link.id);
  });
  if (link.isRevoked && !isPending)
    return <IconLabel icon={WifiOff} color="warning" label={t('raceLinks.revoke.queued')} />;
  const time = formatDateTime(link.createdAtMs, 'dayMonth');
  return (
    <Row>
      <Column flex={1}>
        <Text variant="caption" color="textMuted">
          {t(link.url ? 'raceLinks.created' : 'raceLinks.createdElsewhere', {time})}
        </Text>
      </Column>
      <Button
        isCompact
        variant="danger"
        label={t('raceLinks.revoke.action')}
        isPending={isPending}
        onPress={revokeLink}
      />
    </Row>
  );
}

/** What the links of one `role` reveal, and their actions. `actions` comes from `useRaceLinkActions`. */
export function RoleCard({raceId, role, actions}) {
  const {t} = useTranslation();
  const links = useRaceLinks(raceId).filter(link => link.role === role);
  const url = useLinkUrl(raceId, role);
  const [isCodeShown, setIsCodeShown] = useState(false);
  const [shareLink, isPending] = useAction(() =>
    url ? actions.sendLink(role, url) : actions.createLink(role),
  );
  const title = t(`raceLinks.roles.${role}.title`);
  return (
    <Card testID={`${role}-links`}>
      <Row isWrapping justify="space-between">
        <Text role="heading" aria-level={2} variant="heading">
          {title}
        </Text>
        {links.length > 0 && <Badge tone="accent" label={t('raceLinks.active')} />}
      </Row>
      <Column gap="sm">
        {CONTENT_BY_ROLE[role].map(name => (
          <IconLabel
            key={name}
            variant="body"
            icon={Check}
            label={t(`raceLinks.content.${name}`)}
          />
        ))}
        {role === 'family' && (
          <IconLabel variant="body" icon={EyeOff} label={t('raceLinks.hiddenFromFamily')} />
        )}
      </Column>
      {(url || actions.canCreate) && (
        <Row gap="sm">
          <Column flex={1}>
            <Button
              variant={role === 'crew' ? 'primary' : 'secondary'}
              icon={url ? undefined : Share2}
              label={url ? t(`raceLinks.roles.${role}.send`) : t(`raceLinks.roles.${role}.create`)}
              isPending={isPending}
              onPress={shareLink}
            />
          </Column>
          {url && (
            <IconButton
              icon={QrCode}
              size={56}
              label={t('raceLinks.code.action')}
              onPress={() => setIsCodeShown(true)}
            />
          )}
        </Row>
      )}
      {links.map(link => (
        <LinkRow key={link.id} link={link} onRevoke={actions.revokeLink} />
      ))}
      {isCodeShown && url && (
        <QrCodeSheet title={title} url={url} onClose={() => setIsCodeShown(false)} />
      )}
    </Card>
  );
}
