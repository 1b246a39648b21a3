/** A file that cannot be imported. `code` and `params` select the localised message. */
export class CsvError extends Error {
  constructor(code, params = {}) {
    super(`CSV file refused: ${code} ${JSON.stringify(params)}`);
    this.name = 'CsvError';
    this.code = code;
    this.params = params;
  }
}
