import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Badge, Button, ChipGroup, Column, Notice, Row, Sheet, Text} from '../index.js';

const BRANDS = ['garmin', 'coros', 'suunto', 'polar', 'strava', 'other'];
const STEP_NAMES = ['open', 'export', 'choose'];

/** How to get activity files out of each brand's app or website. */
export function ExportStepsSheet({onClose}) {
  const {t} = useTranslation();
  const [brand, setBrand] = useState(BRANDS[0]);
  const getText = (name, textBrand = brand) => t(`sources.files.brands.${textBrand}.${name}`);
  return (
    <Sheet
      title={t('sources.files.stepsTitle')}
      footer={<Button variant="secondary" label={t('common.done')} onPress={onClose} />}
      onClose={onClose}
    >
      <ChipGroup
        label={t('sources.files.brand')}
        options={BRANDS.map(value => ({value, label: getText('name', value)}))}
        value={brand}
        onChange={setBrand}
      />
      <Column>
        {STEP_NAMES.map((name, index) => (
          <Row key={name} accessible align="flex-start">
            <Badge tone="accent" label={index + 1} />
            <Column flex={1}>
              <Text>{getText(name)}</Text>
            </Column>
          </Row>
        ))}
      </Column>
      <Notice message={getText('note')} messageVariant="caption" />
    </Sheet>
  );
}
