import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Button, Card} from '../../components/index.js';
import {SourceHeader} from '../../components/sources/SourceHeader.jsx';

export function PastResultCard({resultCount}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <Card>
      <SourceHeader name="result" caption={t('sources.result.caption', {count: resultCount})} />
      <Button
        isCompact
        variant="secondary"
        label={t('results.past.add')}
        onPress={() => navigation.navigate('PastResult')}
      />
    </Card>
  );
}
