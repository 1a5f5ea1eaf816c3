import fc from 'fast-check';
import { expect, test } from 'vitest';

import { findTable } from './find-table.ts';

const COLUMNS = ['email', 'name', 'git_emails'];
const find = (text: string) => findTable(text, COLUMNS, 'email');

const cell = fc
  .string({ unit: fc.constantFrom('a', 'я', ' ', ',', ';', '\t', '"', '\n') })
  .map((text) => `${text}x`.trim());
const habits = fc.record({
  delimiter: fc.constantFrom(',', ';', '\t'),
  space: fc.constantFrom('', ' '),
  lineEnd: fc.constantFrom('\n', '\r\n', '\r'),
  above: fc.constantFrom([], ['sep=;'], ['People, by email; January', '']),
  header: fc.constantFrom(COLUMNS, ['E-mail', ' NAME ', 'Git e-mail'], ['Email', 'Name', 'gitEmails']),
  quoteAll: fc.boolean(),
});

test('a table reads the same however it was saved', () => {
  fc.assert(
    fc.property(
      fc.array(fc.tuple(cell, cell, cell)),
      habits,
      (rows, { delimiter, space, lineEnd, above, header, quoteAll }) => {
        const quote = (text: string) =>
          quoteAll || /[,;\t"\n]/.test(text) ? `"${text.replaceAll('"', '""')}"` : text;
        const lines = [header, ['', '', ''], ...rows, []].map((cells) =>
          cells.map(quote).join(delimiter + space),
        );

        const table = find([...above, ...lines].join(lineEnd));

        expect(table.header).toEqual(COLUMNS);
        expect(table.rows.map(({ cells }) => cells.map((text) => text.trim()))).toEqual(rows);
      },
    ),
  );
});

test('rows keep their spreadsheet numbers, and a repeated header is skipped', () => {
  const { rows } = find('People\n\nemail,name\na,"two\nlines"\n\nemail,name\nb,c');

  expect(rows.map(({ number }) => number)).toEqual([4, 7]);
});

test.each([
  ['', 'The file has no header row. It should read: email,name,git_emails'],
  ['developer@example.com,Developer', 'The file has no header row'],
  ['email,name\na,b\nc,"d\ne,f', 'Row 3: a quotation mark is not closed or is out of place'],
])('%j is refused with its cause', (text, message) => {
  expect(() => find(text)).toThrow(message);
});
