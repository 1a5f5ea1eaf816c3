export const MAX_ID_LENGTH = 64;
export const MAX_REPORT_LINES = 200;
export const MAX_DESCRIPTION_LENGTH = 1000;
export const MAX_COMMITS_PER_LINE = 1000;
export const MAX_RANGE_DAYS = 366;
