import {useNavigation} from '@react-navigation/native';
import {classifyTrainingGap} from '@ridgepace/shared';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import {useTranslation} from 'react-i18next';
import {Button, Notice, Row, useAction} from '../../components/index.js';
import {
  useRevisionNotice,
  useTrainingActions,
  useTrainingStatus,
} from '../../data/training/useTraining.js';
import {describeError} from '../../i18n/describeError.js';

// The runner's own changes need no explanation, and a break has its own text.
const UNEXPLAINED_REASONS = ['created', 'settingsChanged', 'missedDays'];

function describeRevision(t, {basis, format}) {
  const {reason = 'created', missedDayCount: count = 0} = basis ?? {};
  const gapKey = format === 'strength' ? 'strength' : classifyTrainingGap(count);
  return [
    !UNEXPLAINED_REASONS.includes(reason) && t(`training.revisions.reasons.${reason}`),
    count > 0 && t(`training.revisions.gaps.${gapKey}`, {count}),
  ]
    .filter(Boolean)
    .join(' ');
}

/** Says why the plan changed, and asks about a break that this phone cannot verify. */
export function AdaptationNotice({plan}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {confirmTrainingGap, refreshPlan} = useTrainingActions();
  const {unconfirmedGapDayCount, adaptationError} = useTrainingStatus();
  const {isDismissed, dismissNotice} = useRevisionNotice(plan);
  const [dismissRevision] = useAction(dismissNotice);
  const [confirmGap, isConfirming] = useAction(confirmTrainingGap);
  const explanation = describeRevision(t, plan);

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
