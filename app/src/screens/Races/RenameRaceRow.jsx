import {useTranslation} from 'react-i18next';
import {Button, Card, FormTextField, Row} from '../../components/index.js';

/** Takes a row's place while its race is renamed. `renaming` comes from useRaceRenaming. */
export function RenameRaceRow({renaming: {control, isSaving, saveName, stopRenaming}}) {
  const {t} = useTranslation();
  return (
    <Card>
      <FormTextField
        control={control}
        name="name"
        label={t('races.form.name')}
        autoFocus
        selectTextOnFocus
        autoCapitalize="words"
        enterKeyHint="done"
        onSubmitEditing={saveName}
      />
      <Row isWrapping gap="sm" justify="flex-end">
        <Button isCompact variant="muted" label={t('common.cancel')} onPress={stopRenaming} />
        <Button isCompact label={t('common.save')} isPending={isSaving} onPress={saveName} />
      </Row>
    </Card>
  );
}
