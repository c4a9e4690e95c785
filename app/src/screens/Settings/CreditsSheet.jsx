import {useTranslation} from 'react-i18next';
import {ListGroup, ListRow, Sheet} from '../../components/index.js';

const CREDIT_NAMES = ['places', 'timeZones', 'maps', 'typeface', 'icons'];

export function CreditsSheet({onClose}) {
  const {t} = useTranslation();
  return (
    <Sheet title={t('account.credits.title')} onClose={onClose}>
      <ListGroup>
        {CREDIT_NAMES.map(name => (
          <ListRow
            key={name}
            title={t(`account.credits.${name}.title`)}
            subtitle={t(`account.credits.${name}.source`)}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}
