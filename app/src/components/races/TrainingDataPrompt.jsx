import {useNavigation} from '@react-navigation/native';
import {REFERENCE_RULES} from '@ridgepace/shared';
import {useTranslation} from 'react-i18next';
import {useUnitFormatters} from '../../i18n/useUnitFormatters.js';
import {Button, Column, Row, Text} from '../index.js';

/** Stands in the prediction's place. `isLead` if there is no estimate above it; `isPast` for a past race. */
export function TrainingDataPrompt({qualifyingCount, isLead, isPast}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {formatDistance, units} = useUnitFormatters();
  return (
    <Column gap="none">
      <Column gap="none">
        {!isLead && (
          <Text variant="caption" color="textMuted">
            {t('prediction.title')}
          </Text>
        )}
        <Text variant={isLead ? 'heading' : 'subheading'} color={isLead ? 'accent' : 'text'}>
          {t('prediction.needsData.title')}
        </Text>
        <Text color="textMuted">
          {t('prediction.needsData.progress', {
            ...REFERENCE_RULES,
            context: isPast ? 'past' : undefined,
            qualifyingCount,
            // "3.1 mi" is 11 m short of the minimum.
            distance: formatDistance(REFERENCE_RULES.minDistanceM, units === 'km' ? 0 : 2),
          })}
        </Text>
      </Column>
      <Row isWrapping gap="xl" style={{rowGap: 0}}>
        <Button
          variant="link"
          label={t('prediction.needsData.import')}
          onPress={() => navigation.navigate('ImportActivities')}
        />
        {/* A result gives an estimate, but not the prediction. */}
        {isLead && !isPast && (
          <Button
            variant="link"
            label={t('results.past.add')}
            onPress={() => navigation.navigate('PastResult')}
          />
        )}
      </Row>
    </Column>
  );
}
