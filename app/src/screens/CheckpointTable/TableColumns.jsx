import {COLUMN_ROLES, assignColumnRole} from '@ridgepace/shared';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Field,
  RadioList,
  Row,
  Section,
  SegmentedControl,
  Sheet,
  Text,
  Touchable,
} from '../../components/index.js';
import {joinDetails} from '../../i18n/formatters.js';
import {i18n} from '../../i18n/index.js';
import {defineStyles} from '../../theme/index.js';

const getHeader = ({header, index}) =>
  header || i18n.t('planTables.columns.numbered', {number: index + 1});
const getRoleName = role =>
  i18n.t(role ? `planTables.columns.roles.${role}` : 'planTables.columns.ignored');

const READINGS = {
  unit: {values: ['km', 'mi'], getLabel: value => i18n.t(`planTables.columns.units.${value}`)},
  timeKind: {
    values: ['clock', 'elapsed'],
    getLabel: value => i18n.t(`racePlan.form.kinds.${value}`),
  },
};
const READING_NAMES_BY_ROLE = {distance: 'unit', leg: 'unit', cutoff: 'timeKind'};

/** Chooses the table's 'unit' or 'timeKind'. */
export function ReadingChoice({name, table, onChoose}) {
  const {t} = useTranslation();
  const {values, getLabel} = READINGS[name];
  const label = t(`planTables.columns.${name}`);
  return (
    <Field label={label}>
      <SegmentedControl
        label={label}
        options={values.map(value => ({value, label: getLabel(value)}))}
        value={table[name]}
        onChange={value => onChoose({[name]: value})}
      />
    </Field>
  );
}

function ColumnSheet({column, table, onChoose, onClose}) {
  const {t} = useTranslation();
  const readingName = READING_NAMES_BY_ROLE[column.role];
  function changeRole(role) {
    onChoose({indexes: assignColumnRole(table.indexes, column.index, role)});
    onClose();
  }
  return (
    <Sheet title={getHeader(column)} onClose={onClose}>
      <Text color="textMuted" numberOfLines={3}>
        {joinDetails(column.samples)}
      </Text>
      {table[readingName] && <ReadingChoice name={readingName} table={table} onChoose={onChoose} />}
      <Field label={t('planTables.columns.holds')}>
        <RadioList
          label={t('planTables.columns.holds')}
          options={[null, ...COLUMN_ROLES].map(value => ({value, title: getRoleName(value)}))}
          value={column.role}
          onChange={changeRole}
        />
      </Field>
    </Sheet>
  );
}

/** Each column's header above what it was taken for. */
export function TableColumns({table, onChoose}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const [editedIndex, setEditedIndex] = useState(null);
  const editedColumn = table.columns.find(column => column.index === editedIndex);
  return (
    <Section title={t('planTables.columns.title')}>
      <Row isWrapping gap="sm">
        {table.columns.map(column => {
          const texts = {header: getHeader(column), role: getRoleName(column.role)};
          return (
            <Touchable
              key={column.index}
              aria-label={t('planTables.columns.description', texts)}
              style={[styles.column, column.role && styles.used]}
              onPress={() => setEditedIndex(column.index)}
            >
              <Text variant="caption" color="textMuted" numberOfLines={1}>
                {texts.header}
              </Text>
              <Text variant="bodyStrong" color={column.role ? 'accent' : 'textMuted'}>
                {texts.role}
              </Text>
            </Touchable>
          );
        })}
      </Row>
      <Text variant="caption" color="textMuted">
        {t('planTables.columns.hint')}
      </Text>
      {editedColumn && (
        <ColumnSheet
          column={editedColumn}
          table={table}
          onChoose={onChoose}
          onClose={() => setEditedIndex(null)}
        />
      )}
    </Section>
  );
}

const useStyles = defineStyles(({colors, radii, spacing}) => ({
  column: {
    maxWidth: '100%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.md,
    backgroundColor: colors.surfaceMuted,
  },
  used: {backgroundColor: colors.accentTint},
}));
