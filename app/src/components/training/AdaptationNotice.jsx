import {useNavigation} from '@react-navigation/native';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import {useTranslation} from 'react-i18next';
import {
  useRevisionNotice,
  useTrainingActions,
  useTrainingStatus,
} from '../../data/training/useTraining.js';
import {useToday} from '../../data/useClock.js';
import {describeError} from '../../i18n/describeError.js';
import {describeRevision} from '../../i18n/describeRevision.js';
import {Button, Notice, Row, useAction} from '../index.js';

/** Says why the plan changed, and asks about a break that this phone cannot verify. */
export function AdaptationNotice({plan}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {confirmTrainingGap, refreshPlan} = useTrainingActions();
  const {unconfirmedGapDayCount, adaptationError} = useTrainingStatus();
  const {isDismissed, dismissNotice} = useRevisionNotice(plan);
  const [dismissRevision] = useAction(dismissNotice);
  const [confirmGap, isConfirming] = useAction(confirmTrainingGap);
  const explanation = describeRevision(plan, useToday());

  if (adaptationError) {
    return (
      <Notice
        tone="danger"
        title={t('training.revisions.failed')}
        message={describeError(adaptationError)}
      >
        <Button variant="link" label={t('common.retry')} onPress={refreshPlan} />
      </Notice>
    );
  }
  if (unconfirmedGapDayCount > 0) {
    return (
      <Notice
        tone="warning"
        title={t('training.gap.title', {count: unconfirmedGapDayCount})}
        message={t('training.gap.message')}
      >
        <Row isWrapping gap="none" style={{columnGap: 24}}>
          <Button
            variant="link"
            label={t('training.gap.confirm')}
            isPending={isConfirming}
            onPress={confirmGap}
          />
          <Button
            variant="link"
            label={t('training.gap.import')}
            onPress={() => navigation.navigate('ImportActivities')}
          />
        </Row>
      </Notice>
    );
  }
  if (!explanation || isDismissed) return null;
  return (
    <Notice
      tone="accent"
      icon={RefreshCw}
      title={t('training.revisions.title')}
      message={explanation}
    >
      <Row isWrapping gap="none" style={{columnGap: 24}}>
        <Button variant="link" label={t('training.revisions.dismiss')} onPress={dismissRevision} />
        {!plan.basis.race && (
          <Button
            variant="link"
            label={t('training.revisions.chooseRace')}
            onPress={() => navigation.navigate('PlanSetup')}
          />
        )}
      </Row>
    </Notice>
  );
}
