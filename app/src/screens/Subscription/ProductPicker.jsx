import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, Card, Column, Row, SelectionIcon, Text, useAction} from '../../components/index.js';
import {defineStyles} from '../../theme/index.js';

function ProductOption({product, isSelected, onPress}) {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <Card
      role="radio"
      aria-checked={isSelected}
      style={isSelected && styles.selected}
      onPress={onPress}
    >
      <Row>
        <SelectionIcon isSelected={isSelected} />
        <Column flex={1} gap="none">
          <Text variant="subheading">{product.title}</Text>
          <Text>
            {t(`account.subscription.prices.${product.period}`, {price: product.priceText})}
          </Text>
        </Column>
      </Row>
    </Card>
  );
}

export function ProductPicker({products, onPurchase}) {
  const {t} = useTranslation();
  const [productId, setProductId] = useState(products[0].id);
  const [purchaseProduct, isPurchasing] = useAction(() => onPurchase(productId));
  return (
    <>
      <Column role="radiogroup" aria-label={t('account.subscription.title')} gap="sm">
        {products.map(product => (
          <ProductOption
            key={product.id}
            product={product}
            isSelected={product.id === productId}
            onPress={() => setProductId(product.id)}
          />
        ))}
      </Column>
      <Button
        label={t('account.subscription.subscribe')}
        isPending={isPurchasing}
        onPress={purchaseProduct}
      />
      <Text variant="caption" color="textMuted" align="center">
        {t('account.subscription.terms')}
      </Text>
    </>
  );
}

const useStyles = defineStyles(({colors}) => ({
  selected: {borderColor: colors.accent, backgroundColor: colors.accentTint},
}));
