import { assignField } from './fields';
import { createWordMatcher, matchHeader } from './headerNames';

const hasMinuteUnit = createWordMatcher('min mins minutes minuten minutos');
const hasOtherUnit = createWordMatcher('ms h hours stunden heures horas');
const hasEntranceWord = createWordMatcher('entrance eingang entree entrada');
const hasTotalWord = createWordMatcher('total sum all gesamt insgesamt summe');
const hasVisitorWord =
  createWordMatcher(`in ins entries enters visitors visits footfall traffic
  count pedestrians ein eintritte besucher passanten fussganger entrees visiteurs entradas
  visitantes`);
const hasOtherMeasureWord =
  createWordMatcher(`out outs exit exits outgoing outbound aus raus
  uit uscite saidas austritte ausgange sortie sorties salida salidas occupancy belegung occupation ocupacion aforo
  temp temperature temperatur temperatura rain humidity row id nr code zip lat latitude lon lng
  longitude year month week weekday day hour minute jahr monat woche kw tag stunde annee mois
  semaine jour heure ano mes semana dia hora sales revenue transactions umsatz ventes ventas
  conversion rate percent avg average dwell duration unique returning staff male female`);

function refineDwellUnit(fields, columns) {
  const column = columns[fields.indexOf('avgDwellSec')];
  if (column && hasMinuteUnit(column.header)) {
    return assignField(fields, column.index, 'avgDwellMin');
  }
  if (column && hasOtherUnit(column.header)) {
    return assignField(fields, column.index, null);
  }
  return fields;
}

/** Finds the columns that may hold visitors although their header is not a name for visitors. */
function findCountColumns(fields, columns) {
  const candidates = columns.filter(
    ({ index, header, hasNumbers, values }) =>
      // Numbers below "Entrance" are that entrance's counts.
      (!fields[index] ||
        (fields[index] === 'sensor' && hasEntranceWord(header))) &&
      (hasNumbers || (header && values.length === 0 && !fields[index])) &&
      !hasOtherMeasureWord(header),
  );
  // Beside named columns, an unnamed one is a row index.
  const hasHeaders = columns.some(column => column.header);
  return candidates.filter(column => column.header || !hasHeaders);
}

function mapColumns(fields, columns, field) {
  return columns.reduce(
    (result, column) => assignField(result, column.index, field),
    fields,
  );
}

function mapCountColumns(fields, countColumns) {
  const visitorColumns = countColumns.filter(({ header }) =>
    hasVisitorWord(header),
  );
  const candidates = visitorColumns.length > 0 ? visitorColumns : countColumns;
  const totalColumns = candidates.filter(({ header }) => hasTotalWord(header));
  const selection = totalColumns.length > 0 ? totalColumns : candidates;
  if (selection.length === 1) {
    return mapColumns(fields, selection, 'visitorsIn');
  }
  // Several totals or unnamed columns must not be added up, so the user is asked.
  return totalColumns.length === 0 && selection.every(({ header }) => header)
    ? mapColumns(fields, selection, 'sensorVisitors')
    : fields;
}

/** "In (North)" and "In (South)" may be two doors or two views of one count, so the user is asked. */
function hasCompetingVisitorColumn(fields, columns) {
  const header = columns[fields.indexOf('visitorsIn')]?.header ?? '';
  const name = matchHeader(header, 'visitorsIn');
  return columns.some(
    other =>
      name &&
      !fields[other.index] &&
      matchHeader(other.header, 'visitorsIn') === name &&
      (other.header === header || header.includes('(')),
  );
}

/** Completes a traffic mapping: the dwell unit, and files with a column per sensor or area. */
export function refineTrafficFields(proposedFields, { columns, isAreaName }) {
  const fields = refineDwellUnit(proposedFields, columns);
  const countColumns = findCountColumns(fields, columns);
  const areaColumns = columns.filter(
    ({ index, header, hasNumbers }) =>
      [null, 'sensor'].includes(fields[index]) &&
      hasNumbers &&
      isAreaName(header),
  );
  if (hasCompetingVisitorColumn(fields, columns)) {
    return assignField(fields, fields.indexOf('visitorsIn'), null);
  }
  if (fields.includes('visitorsIn')) {
    return mapColumns(fields, areaColumns, 'areaVisitors');
  }
  return areaColumns.length > 0
    ? mapColumns(fields, [...areaColumns, ...countColumns], 'areaVisitors')
    : mapCountColumns(fields, countColumns);
}
