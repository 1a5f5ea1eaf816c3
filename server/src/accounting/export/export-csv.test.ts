import fc from 'fast-check';
import Papa from 'papaparse';
import { describe, expect, it } from 'vitest';

import { COMMAS, csvHeader, csvRows, SEMICOLONS } from './export-csv.ts';

const row = {
  date: '2026-03-02',
  email: 'developer@example.com',
  name: 'Demo Developer',
  project_code: 'PAY',
  project: 'Payments',
  hours: 5.25,
  description: 'Retry refunds',
  commits: 'a1 b2',
  revision: 1,
  sent_at: '2026-03-02T17:00:00Z',
};

function cellsWith(description: string, dialect = COMMAS) {
  const csv = csvRows([{ ...row, description }], dialect);
  return Papa.parse<string[]>(csv, { ...dialect, newline: '\r\n', skipEmptyLines: true }).data;
}

describe('the export as CSV', () => {
  it('starts with a byte order mark and the column names', () => {
    expect(csvHeader(COMMAS)).toBe(
      '\uFEFFdate,email,name,project_code,project,hours,description,commits,revision,sent_at\r\n',
    );
  });

  it('writes hours as bare numbers, with a decimal comma between semicolons', () => {
    expect(csvRows([row], COMMAS)).toContain(',Payments,5.25,Retry refunds,');
    expect(csvRows([row], SEMICOLONS)).toContain(';Payments;5,25;Retry refunds;');
  });

  it.each(['=1+1', '+1', '-1', '@SUM(A1)', '  =1+1', '\t=1+1', '＝1+1', '=1+1\nsecond line'])(
    'keeps %j from running as a formula',
    (description) => {
      expect(cellsWith(description)[0][6]).toBe(`'${description}`);
    },
  );

  it('gives any other text back whole, in its own cell', () => {
    const text = fc.string({ unit: fc.constantFrom('a', 'я', ' ', ',', ';', '"', '=', '\n', '\r') });
    fc.assert(
      fc.property(text, fc.constantFrom(COMMAS, SEMICOLONS), (rest, dialect) => {
        const rows = cellsWith(`Fix${rest}`, dialect);
        expect(rows.map((cells) => cells.slice(6))).toEqual([[`Fix${rest}`, 'a1 b2', '1', row.sent_at]]);
      }),
    );
  });
});
