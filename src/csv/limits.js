export const MAX_FILE_MEGABYTES = 30;
export const MAX_FILE_BYTES = MAX_FILE_MEGABYTES * 1024 * 1024;
export const MAX_ROW_COUNT = 50000;
export const MAX_COLUMN_COUNT = 200;
