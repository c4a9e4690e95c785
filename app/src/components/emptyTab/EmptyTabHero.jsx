import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import {Children, cloneElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useRestoreStatus} from '../../data/account/useAccount.js';
import {describeError} from '../../i18n/describeError.js';
import {ContourBackdrop} from '../charts/ContourLines.jsx';
import {Button, Column, HeroCard, LoadingState, Text} from '../index.js';
import {useIsShortWindow} from '../useIsShortWindow.js';

const GROW = {flexGrow: 1};

function TabHero({Artwork, title, message, children}) {
  const isTall = !useIsShortWindow();
  const artwork = (
    <Column justify="flex-end" style={GROW}>
      <ContourBackdrop />
      <Artwork height={isTall ? 190 : 130} />
    </Column>
  );
  return (
    <HeroCard style={GROW} artwork={artwork}>
      <Column gap="sm">
        <Text role="heading" aria-level={2} variant={isTall ? 'title' : 'heading'}>
          {title}
        </Text>
        <Text color="textMuted">{message}</Text>
      </Column>
      <Column gap="sm">{children}</Column>
    </HeroCard>
  );
}

/**
 * Fills a tab that has no data yet. `Artwork` takes a `height`; `children` holds the buttons. Until the
 * first sync succeeds the tab is not known to be empty, so it shows the state of that sync.
 */
export function EmptyTabHero(props) {
  const {t} = useTranslation();
  const {isRestoring, error, isRetrying, retryRestore} = useRestoreStatus();
  if (isRestoring) return <LoadingState height={380} message={t('account.restore.running')} />;
  if (!error) return <TabHero {...props} />;
  return (
    <TabHero
      Artwork={props.Artwork}
      title={t('account.restore.failedTitle')}
      message={t('account.restore.failedMessage', {reason: describeError(error)})}
    >
      <Button
        icon={RefreshCw}
        label={t('common.retry')}
        isPending={isRetrying}
        onPress={retryRestore}
      />
      {Children.toArray(props.children).map(button => cloneElement(button, {variant: 'secondary'}))}
    </TabHero>
  );
}
