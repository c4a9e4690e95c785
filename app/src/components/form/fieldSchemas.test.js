import {createDurationSchema, createQuantitySchema} from './fieldSchemas.js';

const parseInput = (schema, input) => {
  const {data, error} = schema.safeParse(input);
  return error ? error.issues[0].message : data;
};

test('a distance in miles is stored in metres, and an untouched one is not rounded', () => {
  const schema = createQuantitySchema({
    quantity: 'distance',
    units: 'mi',
    minimum: 1000,
    maximum: 400_000,
    exactValues: [42_195],
  });
  expect(parseInput(schema, '100')).toBeCloseTo(160_934.4);
  expect(parseInput(schema, '26,22')).toBe(42_195);
  expect(parseInput(schema, '250')).toBe('Enter a value from 0.62 to 248.55 mi.');
});

test.each([
  [['40', '5', ''], 144_300],
  [['', '95', '30'], 5730],
  [['1', '95', ''], 'Use whole numbers, with minutes and seconds up to 59.'],
  [['1.5', '', ''], 'Use whole numbers, with minutes and seconds up to 59.'],
  [['', '', ''], 'Enter a time.'],
  [['201', '', ''], 'Enter at most 200 hours.'],
])('the duration %j gives %s', ([hours, minutes, seconds], expected) => {
  expect(parseInput(createDurationSchema({maximumS: 720_000}), {hours, minutes, seconds})).toBe(
    expected,
  );
});
