import MapPin from 'lucide-react-native/icons/map-pin';
import Search from 'lucide-react-native/icons/search';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {FormTextField, Icon, ListGroup, ListRow, Text} from '../../components/index.js';
import {usePlaceSearch} from '../../data/races/usePlaceSearch.js';

const MAX_SHOWN_PLACE_COUNT = 5;

const joinNames = (...names) => names.filter(Boolean).join(', ');

export function PlaceSearchField({form: {control, course, setLocation}, onResultsLayout}) {
  const {t} = useTranslation();
  const {status, places} = usePlaceSearch(useWatch({control, name: 'placeText'}), course);
  const choosePlace = ({name, country, lat, lon}) =>
    setLocation({startLat: lat, startLon: lon, placeName: joinNames(name, country)});

  return (
    <>
      <FormTextField
        control={control}
        name="placeText"
        label={t('races.form.searchPlace')}
        trailing={<Icon icon={Search} color="textMuted" />}
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={100}
      />
      {places.length > 0 ? (
        <ListGroup onLayout={onResultsLayout}>
          {places.slice(0, MAX_SHOWN_PLACE_COUNT).map(place => (
            <ListRow
              key={place.id}
              icon={MapPin}
              title={place.name}
              subtitle={joinNames(place.region, place.country)}
              onPress={() => choosePlace(place)}
            />
          ))}
        </ListGroup>
      ) : (
        <Text variant="caption" color="textMuted" accessibilityLiveRegion="polite">
          {t(`races.form.searchStatus.${status}`)}
        </Text>
      )}
    </>
  );
}
