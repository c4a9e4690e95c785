import {useNavigation} from '@react-navigation/native';
import {REFERENCE_RULES} from '@ridgepace/shared';
import Download from 'lucide-react-native/icons/download';
import {useTranslation} from 'react-i18next';
import {useUnitFormatters} from '../../i18n/useUnitFormatters.js';
import {Button, Column, ProgressBar, Text} from '../index.js';

export function TrainingDataPrompt({qualifyingCount}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {formatDistance, units} = useUnitFormatters();
  const {minActivityCount, minDistanceM, windowDays} = REFERENCE_RULES;
  const progress = t('prediction.needsData.progress', {qualifyingCount, minActivityCount});
  return (
    <Column>
      <Text variant="heading" color="accent">
        {t('prediction.needsData.title')}
      </Text>
      <Column gap="sm">
        <Text variant="bodyStrong">{progress}</Text>
        <ProgressBar label={progress} fraction={qualifyingCount / minActivityCount} />
        <Text variant="caption" color="textMuted">
          {t('prediction.needsData.rule', {
            distance: formatDistance(minDistanceM, units === 'km' ? 0 : 2),
            windowDays,
          })}
        </Text>
      </Column>
      <Button
        isCompact
        variant="secondary"
        icon={Download}
        label={t('prediction.needsData.import')}
        onPress={() => navigation.navigate('ImportActivities')}
      />
    </Column>
  );
}
