export const RATINGS = [1, 2, 3, 4, 5];

/** The rated fields of an entry, each with its colour token and chart line style. */
export const RATING_SCALES = [
  {name: 'mood', color: 'accent'},
  {name: 'confidence', color: 'info', dashPattern: '2 6'},
];
