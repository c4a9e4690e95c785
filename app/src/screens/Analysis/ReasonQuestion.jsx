import {DNF_REASONS} from '@ridgepace/shared';
import {useTranslation} from 'react-i18next';
import {ChipGroup, Field, useAction} from '../../components/index.js';
import {useResultActions} from '../../data/results/useResultEntry.js';

/** Saves the reason for a DNF with one tap. A second tap withdraws it. */
export function ReasonQuestion({race, result: {dnfReason}}) {
  const {t} = useTranslation();
  const {saveResult} = useResultActions(race);
  const [saveReason] = useAction(value =>
    saveResult({dnfReason: value === dnfReason ? null : value}),
  );
  const label = t('analysis.abandon.question');
  return (
    <Field label={label} hint={!dnfReason && t('analysis.abandon.questionHint')}>
      <ChipGroup
        label={label}
        options={DNF_REASONS.map(value => ({value, label: t(`results.reasons.${value}`)}))}
        value={dnfReason}
        onChange={saveReason}
      />
    </Field>
  );
}
