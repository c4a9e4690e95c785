import Plus from 'lucide-react-native/icons/plus';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useProductChoices} from '../../data/packing/usePacking.js';
import {Button, ListGroup, Section, Sheet, Text} from '../index.js';
import {ProductSheet} from './ProductSheet.jsx';

/**
 * The runner's products and the starters of `kind`, each as `renderProduct(product, openEditor)`.
 * Changes are saved at once. `onCreate` receives the fields of a new product. With `children`, the
 * sheet shows them instead, as a preceding step.
 */
export function ProductListSheet({kind, hint, renderProduct, onCreate, children, ...props}) {
  const {t} = useTranslation();
  const {starters, others} = useProductChoices(kind);
  const [editedProduct, setEditedProduct] = useState(null);
  if (children) return <Sheet {...props}>{children}</Sheet>;

  const renderGroup = (title, products) =>
    products.length > 0 && (
      <Section title={title}>
        <ListGroup>
          {products.map(product => renderProduct(product, () => setEditedProduct(product)))}
        </ListGroup>
      </Section>
    );
  const ownGroup = renderGroup(t('food.products.own'), others);
  return (
    <Sheet footer={<Button label={t('common.done')} onPress={props.onClose} />} {...props}>
      <Text color="textMuted">{hint}</Text>
      <Button
        isCompact
        variant="secondary"
        icon={Plus}
        label={t('food.products.add')}
        onPress={() => setEditedProduct({})}
      />
      {kind === 'carried' && ownGroup}
      {renderGroup(t('food.products.starters'), starters)}
      {kind === 'station' && ownGroup}
      {editedProduct && (
        <ProductSheet
          product={editedProduct}
          onCreate={onCreate}
          onClose={() => setEditedProduct(null)}
        />
      )}
    </Sheet>
  );
}
