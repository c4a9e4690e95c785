import {zodResolver} from '@hookform/resolvers/zod';
import {buildRaceKey} from '@ridgepace/shared';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {ContourBackdrop} from '../../components/charts/ContourLines.jsx';
import {
  Button,
  Column,
  FormNameField,
  HeroCard,
  Sheet,
  Text,
  raceNameSchema,
  useAction,
  useDiscardGuard,
} from '../../components/index.js';
import {formatDuration} from '../../i18n/formatters.js';
import {SimilarRaceList} from './SimilarRaceList.jsx';

function usePublicNameForm(race, {publicName}) {
  const {t} = useTranslation();
  const schema = z.object({
    publicName: raceNameSchema.pipe(
      z.string().refine(name => buildRaceKey(name, race.date), t('ranking.name.invalid')),
    ),
  });
  return useForm({resolver: zodResolver(schema), defaultValues: {publicName}});
}

function PublicNameFields({race, ranking, form, onSaved}) {
  const {t} = useTranslation();
  const canUpload = ranking.uploadStatus === 'available';
  const [saveEntry] = useAction(shouldUpload =>
    form.handleSubmit(async ({publicName}) => {
      await ranking.saveEntry({publicName, shouldUpload});
      onSaved?.();
    })(),
  );
  return (
    <>
      <FormNameField
        control={form.control}
        name="publicName"
        label={t('ranking.name.label')}
        hint={t('ranking.name.hint', {year: race.date.slice(0, 4)})}
        autoCapitalize="words"
      />
      <SimilarRaceList form={form} date={race.date} />
      <Column gap="sm">
        {canUpload && <Button label={t('ranking.name.upload')} onPress={() => saveEntry(true)} />}
        <Button
          variant={canUpload ? 'secondary' : 'primary'}
          label={t(canUpload ? 'ranking.name.viewOnly' : 'ranking.name.view')}
          onPress={() => saveEntry(false)}
        />
      </Column>
      {canUpload && (
        <Text variant="caption" color="textMuted" align="center">
          {t('ranking.name.privacy', {time: formatDuration(ranking.finishS)})}
        </Text>
      )}
    </>
  );
}

export function PublicNameIntroduction({race, ranking}) {
  const {t} = useTranslation();
  const form = usePublicNameForm(race, ranking);
  useDiscardGuard(form.formState.isDirty);
  return (
    <>
      <HeroCard artwork={<ContourBackdrop />}>
        <Text role="heading" aria-level={2} variant="title">
          {t('ranking.name.title')}
        </Text>
        <Text color="textMuted">{t('ranking.name.message')}</Text>
      </HeroCard>
      <PublicNameFields race={race} ranking={ranking} form={form} />
    </>
  );
}

export function PublicNameSheet({race, ranking, onClose}) {
  const {t} = useTranslation();
  const form = usePublicNameForm(race, ranking);
  return (
    <Sheet
      title={t('ranking.name.title')}
      hasUnsavedChanges={form.formState.isDirty}
      onClose={onClose}
    >
      <PublicNameFields race={race} ranking={ranking} form={form} onSaved={onClose} />
    </Sheet>
  );
}
