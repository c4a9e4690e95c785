import {isMonthFirstLocale} from '@ridgepace/shared';

// Intl throws on any other region subtag, and on Xiaomi phones the value is a vendor's system property.
const REGION_SUBTAG_PATTERN = /^([A-Z]{2}|\d{3})$/i;

/** The phone's 12- or 24-hour switch and its date order. `localize` is react-native-localize. */
export function createRegion({localize}) {
  return {
    readSettings() {
      const [{languageCode}] = localize.getLocales();
      // On iOS the region is a setting of its own, which can differ from the language's country.
      const country = localize.getCountry();
      const locale = REGION_SUBTAG_PATTERN.test(country)
        ? `${languageCode}-${country}`
        : languageCode;
      return {
        uses24HourClock: localize.uses24HourClock(),
        isMonthFirst: isMonthFirstLocale(locale),
      };
    },
  };
}
