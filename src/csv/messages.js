export function getColumnName(t, table, columnIndex) {
  return (
    table.headers[columnIndex] ||
    t('import.unnamedColumn', { number: columnIndex + 1 })
  );
}

/** @param {import('./CsvError').CsvError} error */
export function describeRefusal(t, error) {
  return t(`import.refusals.${error.code}`, error.params);
}

/** Describes a result of `findQuestion`. */
export function describeQuestion(t, table, question) {
  const params =
    question.code === 'missingField'
      ? { field: t(`import.fields.${question.field}`) }
      : {
          column: getColumnName(t, table, question.columnIndex),
          ...question.example,
        };
  return t(`import.questions.${question.code}`, params);
}
