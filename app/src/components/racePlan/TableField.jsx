import FileUp from 'lucide-react-native/icons/file-up';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import {useTableFilePicker} from '../../data/racePlan/usePastedTables.js';
import {describeError} from '../../i18n/describeError.js';
import {defineStyles} from '../../theme/index.js';
import {Button, Column, Row, TextField, useAction} from '../index.js';

// A longer change is a paste, and not typing.
const MIN_PASTE_LENGTH = 20;

/** A table as pasted text or from a file. `onChange(text, {isReplaced})` tells a new table from a correction. */
export function TableField({label, text, error, onChange}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const pickTableText = useTableFilePicker();
  const [openFile, isOpening] = useAction(async () => {
    const fileText = await pickTableText();
    if (fileText !== null) onChange(fileText, {isReplaced: true});
  });

  function changeText(value) {
    const addedLength = value.length - text.length;
    if (addedLength >= MIN_PASTE_LENGTH) Keyboard.dismiss();
    onChange(value, {isReplaced: Math.abs(addedLength) >= MIN_PASTE_LENGTH});
  }

  return (
    <Column gap="sm">
      <TextField
        multiline
        scrollEnabled
        autoCapitalize="none"
        autoCorrect={false}
        spellCheck={false}
        label={label}
        placeholder={t('planTables.placeholder')}
        style={text ? styles.filled : styles.empty}
        value={text}
        error={error && describeError(error)}
        onChangeText={changeText}
      />
      <Row isWrapping gap="sm">
        <Button
          isCompact
          variant="muted"
          icon={FileUp}
          label={t('planTables.openFile')}
          isPending={isOpening}
          onPress={openFile}
        />
        {text ? (
          <Button
            isCompact
            variant="muted"
            label={t('planTables.clear')}
            onPress={() => onChange('', {isReplaced: true})}
          />
        ) : null}
      </Row>
    </Column>
  );
}

const useStyles = defineStyles(({typography}) => ({
  empty: {height: 176},
  filled: {...typography.caption, minHeight: 84, height: 84},
}));
