import type { FileName, Files, OpenFile } from '../device/Files';

export async function withOpenFile<Result>(
  files: Files,
  name: FileName,
  work: (file: OpenFile) => Promise<Result>,
): Promise<Result> {
  const file = await files.open(name);
  try {
    return await work(file);
  } finally {
    await file.close();
  }
}
