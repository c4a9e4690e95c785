import MapPin from 'lucide-react-native/icons/map-pin';
import X from 'lucide-react-native/icons/x';
import {useState} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Button, IconButton, ListGroup, ListRow, Row} from '../../components/index.js';
import {formatNumber} from '../../i18n/formatters.js';
import {CoordinateFields} from './CoordinateFields.jsx';
import {PlaceSearchField} from './PlaceSearchField.jsx';

function ChosenLocation({location: {startLat, startLon, placeName}, onClear}) {
  const {t} = useTranslation();
  return (
    <ListGroup testID="start-location">
      <ListRow
        icon={MapPin}
        title={placeName ?? t('races.form.startLine')}
        subtitle={[startLat, startLon].map(degrees => formatNumber(degrees, 4)).join(', ')}
        trailing={<IconButton icon={X} label={t('races.form.clearLocation')} onPress={onClear} />}
      />
    </ListGroup>
  );
}

export function LocationFields({form, onResultsLayout}) {
  const {t} = useTranslation();
  const location = useWatch({control: form.control, name: 'location'});
  const [isTypingCoordinates, setIsTypingCoordinates] = useState(false);
  if (location)
    return <ChosenLocation location={location} onClear={() => form.setLocation(null)} />;

  function switchInput() {
    form.setLocation(null);
    setIsTypingCoordinates(!isTypingCoordinates);
  }

  return (
    <>
      {isTypingCoordinates ? (
        <CoordinateFields form={form} />
      ) : (
        <PlaceSearchField form={form} onResultsLayout={onResultsLayout} />
      )}
      <Row>
        <Button
          variant="link"
          label={t(isTypingCoordinates ? 'races.form.useSearch' : 'races.form.enterCoordinates')}
          onPress={switchInput}
        />
      </Row>
    </>
  );
}
