import Papa from 'papaparse';

import { InputError } from '../../errors/input-error.ts';

const DELIMITERS = [',', ';', '\t', '|'];
const MAX_TITLE_ROWS = 20;

export interface Table {
  /** A known column by its own name, any other as it was written. */
  header: string[];
  /** Numbered as a spreadsheet shows them. */
  rows: { number: number; cells: string[] }[];
}

/** "Git E-mails", "git_email" and "gitEmails" are one column. */
const essence = (title: string): string =>
  title
    .toLowerCase()
    .replace(/[^\p{L}\d]/gu, '')
    .replace(/s$/, '');

/** Finds the table under whatever stands above it. Its header is the first row to name `key` and another column. */
export function findTable(text: string, columns: readonly string[], key: string): Table {
  const columnByEssence = new Map(columns.map((column) => [essence(column), column]));
  const asHeader = (cells: string[]): string[] =>
    cells.map((title) => columnByEssence.get(essence(title)) ?? title.trim());
  const isHeader = (cells: string[]): boolean => {
    const known = asHeader(cells).filter((title) => columns.includes(title));
    return known.includes(key) && known.length > 1;
  };

  for (const delimiter of DELIMITERS) {
    const lines = tidy(text, delimiter);
    const start = Papa.parse<string[]>(lines, { delimiter, preview: MAX_TITLE_ROWS + 1 }).data.findIndex(
      isHeader,
    );
    if (start === -1) continue;
    const [titles, ...rows] = parseRows(lines, delimiter).slice(start);
    return {
      header: asHeader(titles?.cells ?? []),
      rows: rows.filter(({ cells }) => cells.some((cell) => cell.trim()) && !isHeader(cells)),
    };
  }
  throw new InputError(`The file has no header row. It should read: ${columns.join(',')}`);
}

/** Papa Parse needs one kind of line end, and sees a quoted cell only if no space stands before it. */
function tidy(text: string, delimiter: string): string {
  const quotedCell = new RegExp(`(^|[${delimiter}]) *((?:"[^"]*")+)`, 'gm');
  return text.replace(/\r\n?/g, '\n').replace(quotedCell, '$1$2');
}

function parseRows(text: string, delimiter: string): Table['rows'] {
  const {
    data,
    errors: [error],
  } = Papa.parse<string[]>(text, { delimiter });
  if (error)
    throw new InputError(`Row ${(error.row ?? 0) + 1}: a quotation mark is not closed or is out of place`);
  return data.map((cells, index) => ({ number: index + 1, cells }));
}
