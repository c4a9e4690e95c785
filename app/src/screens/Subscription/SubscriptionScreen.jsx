import CircleCheck from 'lucide-react-native/icons/circle-check';
import {useTranslation} from 'react-i18next';
import {getLocalDate} from '@ridgepace/shared';
import {
  Button,
  ErrorState,
  HeroCard,
  LoadingState,
  Notice,
  RidgeArtwork,
  Screen,
  Text,
  showToast,
  useAction,
} from '../../components/index.js';
import {useBilling} from '../../data/billing/useBilling.js';
import {formatDate} from '../../i18n/formatters.js';
import {ProductPicker} from './ProductPicker.jsx';

function Offer({billing}) {
  const {t} = useTranslation();
  if (billing.isLoading) return <LoadingState height={240} />;
  if (billing.error) return <ErrorState error={billing.error} onRetry={billing.reloadValue} />;
  const {products, entitlements} = billing.value;
  if (entitlements.length > 0) {
    const date = formatDate(getLocalDate(entitlements[0].expiresAt), 'medium');
    return (
      <Notice
        tone="accent"
        icon={CircleCheck}
        title={t('account.subscription.activeTitle')}
        message={t('account.subscription.activeMessage', {date})}
      />
    );
  }
  if (products.length === 0) return <Notice message={t('account.subscription.noProducts')} />;
  return <ProductPicker products={products} onPurchase={billing.purchaseProduct} />;
}

export function SubscriptionScreen() {
  const {t} = useTranslation();
  const billing = useBilling();
  const [restorePurchases, isRestoring] = useAction(async () => {
    const isFound = await billing.restorePurchases();
    showToast(t(`account.subscription.${isFound ? 'restored' : 'nothingToRestore'}`));
  });
  return (
    <Screen title={t('account.subscription.title')}>
      <HeroCard artwork={<RidgeArtwork />}>
        <Text role="heading" aria-level={2} variant="title">
          {t('account.subscription.headline')}
        </Text>
        <Text color="textMuted">{t('account.subscription.message')}</Text>
      </HeroCard>
      <Offer billing={billing} />
      <Button
        variant="link"
        label={t('account.subscription.restore')}
        isPending={isRestoring}
        onPress={restorePurchases}
      />
    </Screen>
  );
}
