import countBy from 'lodash/countBy';
import isEmpty from 'lodash/isEmpty';
import mapValues from 'lodash/mapValues';
import pickBy from 'lodash/pickBy';
import round from 'lodash/round';
import { MIN_AREA_SIZE } from '@/utils/areas';
import { nameSchema } from '@/utils/formSchemas';

// Each error is a translation key.

/** The server compares rectangles in millionths of the plan. */
const FRACTION_DIGIT_COUNT = 6;

export function getNameKey(name) {
  return name.normalize('NFKC').trim().toLowerCase();
}

/** Returns a percentage with either decimal separator as a fraction, or NaN. */
function parsePercent(text) {
  return /^\s*(\d+[.,]?\d*|[.,]\d+)\s*$/.test(text)
    ? round(Number(text.replace(',', '.')) / 100, FRACTION_DIGIT_COUNT)
    : NaN;
}

/** `rectTexts` holds the percentages typed for some keys of `rect`. */
export function getTypedRect({ rect, rectTexts }) {
  return { ...rect, ...mapValues(rectTexts, parsePercent) };
}

/** Returns the first `{keys, message}` that is wrong with `rect`, or undefined. */
export function findRectError(rect) {
  const endsOutside = ([startKey, lengthKey]) =>
    round(rect[startKey] + rect[lengthKey], FRACTION_DIGIT_COUNT) > 1;
  return [
    {
      message: 'errors.invalidPercent',
      keys: Object.keys(rect).filter(key => Number.isNaN(rect[key])),
    },
    {
      message: 'errors.areaTooSmall',
      keys: ['w', 'h'].filter(
        key => round(rect[key], FRACTION_DIGIT_COUNT) < MIN_AREA_SIZE,
      ),
    },
    {
      message: 'errors.areaOutsidePlan',
      keys: [
        ['x', 'w'],
        ['y', 'h'],
      ]
        .filter(endsOutside)
        .flat(),
    },
  ].find(({ keys }) => keys.length > 0);
}

/** Returns the `{name, rect}` errors of each invalid area, by its id. */
export function validateAreas(areas) {
  const countsByNameKey = countBy(areas, area => getNameKey(area.name));
  const findNameError = name =>
    nameSchema.safeParse(name).error?.issues[0].message ??
    (countsByNameKey[getNameKey(name)] > 1 && 'errors.areaNameTaken');

  return Object.fromEntries(
    areas
      .map(area => [
        area.id,
        pickBy({
          name: findNameError(area.name),
          rect: findRectError(getTypedRect(area)),
        }),
      ])
      .filter(([, errors]) => !isEmpty(errors)),
  );
}
