import fc from 'fast-check';
import { expect, test } from 'vitest';

import { bufferFile } from '../../../../../test/support/bufferFile';
import { BufferedFile } from './BufferedFile';

const CONTENT = Uint8Array.from({ length: 100 }, (_, index) => index);
const BUFFER_BYTES = 16;

const operations = fc.array(
  fc.record({
    isWrite: fc.boolean(),
    offset: fc.nat(80),
    bytes: fc.uint8Array({ maxLength: 20, size: 'max' }),
  }),
);

async function runOperations(file, operationList) {
  const readResults = [];
  for (const { isWrite, offset, bytes } of operationList) {
    if (isWrite) await file.write(offset, bytes);
    else readResults.push(await file.read(offset, bytes.length));
  }
  await file.close();
  return readResults;
}

test('any sequence of reads and writes has the same results with and without the buffer', () =>
  fc.assert(
    fc.asyncProperty(operations, async (operationList) => {
      const expectedFile = bufferFile(CONTENT);
      const actualFile = bufferFile(CONTENT);

      const expectedReads = await runOperations(expectedFile, operationList);
      const actualReads = await runOperations(new BufferedFile(actualFile, BUFFER_BYTES), operationList);

      expect(actualReads).toEqual(expectedReads);
      expect(actualFile.bytes).toEqual(expectedFile.bytes);
    }),
  ));

test('reads within one buffer access the file once', async () => {
  const file = bufferFile(CONTENT);
  const bufferedFile = new BufferedFile(file, BUFFER_BYTES);

  await bufferedFile.read(10, 4);
  await bufferedFile.read(22, 4);

  expect(file.usage.reads).toBe(1);
});
