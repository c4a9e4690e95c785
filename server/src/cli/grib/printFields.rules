# Rules for ecCodes' grib_filter. For each field that the server uses, prints a line of key=value
# pairs and, on a regular grid, the values in scanning order.
if (shortName is "2t" || shortName is "10u" || shortName is "10v" || shortName is "tp" ||
    shortName is "orog" || shortName is "HSURF" ||
    ((shortName is "h" || shortName is "z") && typeOfFirstFixedSurface == 1)) {
  if (gridType is "regular_ll") {
    set stepUnits = "m";
    set missingValue = -999999;
    print "shortName=[shortName];units=[units];gridType=[gridType];centre=[centre:s];dataDate=[dataDate];dataTime=[dataTime];startMinutes=[startStep:i];endMinutes=[endStep:i];Ni=[Ni];Nj=[Nj];scanningMode=[scanningMode];firstLat=[latitudeOfFirstGridPointInDegrees%.6f];lastLat=[latitudeOfLastGridPointInDegrees%.6f];firstLon=[longitudeOfFirstGridPointInDegrees%.6f];lastLon=[longitudeOfLastGridPointInDegrees%.6f]";
    print "[values!1000%.8g]";
  } else {
    print "shortName=[shortName];gridType=[gridType]";
  }
}
