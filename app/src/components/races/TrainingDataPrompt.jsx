import {useNavigation} from '@react-navigation/native';
import {REFERENCE_RULES} from '@ridgepace/shared';
import {useTranslation} from 'react-i18next';
import {useUnitFormatters} from '../../i18n/useUnitFormatters.js';
import {Button, Column, ProgressBar, Row, Text} from '../index.js';

const BUTTON_STYLE = {flexGrow: 1};

/** Stands in the prediction's place. `isLead` if there is no estimate above it; `isPast` for a past race. */
export function TrainingDataPrompt({qualifyingCount, isLead, isPast}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {formatDistance, units} = useUnitFormatters();
  const {minActivityCount, minDistanceM, windowDays} = REFERENCE_RULES;
  const progress = t('prediction.needsData.progress', {qualifyingCount, minActivityCount});
  return (
    <Column>
      <Column gap="none">
        {!isLead && (
          <Text variant="caption" color="textMuted">
            {t('prediction.title')}
          </Text>
        )}
        <Text variant={isLead ? 'heading' : 'subheading'} color={isLead ? 'accent' : 'text'}>
          {t('prediction.needsData.title')}
        </Text>
      </Column>
      <Column gap="sm">
        <ProgressBar label={progress} fraction={qualifyingCount / minActivityCount} />
        <Column gap="none">
          <Text variant="bodyStrong">{progress}</Text>
          <Text variant="caption" color="textMuted">
            {t('prediction.needsData.rule', {
              context: isPast ? 'past' : undefined,
              // "3.1 mi" is 11 m short of the minimum.
              distance: formatDistance(minDistanceM, units === 'km' ? 0 : 2),
              windowDays,
            })}
          </Text>
        </Column>
      </Column>
      <Row isWrapping gap="sm">
        <Button
          isCompact
          variant="muted"
          style={BUTTON_STYLE}
          label={t('prediction.needsData.import')}
          onPress={() => navigation.navigate('ImportActivities')}
        />
        {!isPast && (
          <Button
            isCompact
            variant="muted"
            style={BUTTON_STYLE}
            label={t('results.past.add')}
            onPress={() => navigation.navigate('PastResult')}
          />
        )}
      </Row>
    </Column>
  );
}
