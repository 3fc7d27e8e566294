import { readdir, readFile, writeFile } from 'node:fs/promises';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';

/** Writes .gz and .br beside each script, font and page, for the server to send as they are. */
export async function compressDirectory(directoryUrl) {
  const paths = await readdir(directoryUrl, { recursive: true });
  const compressFile = async (path) => {
    const bytes = await readFile(new URL(path, directoryUrl));
    await writeFile(
      new URL(`${path}.gz`, directoryUrl),
      await promisify(gzip)(bytes, { level: 9 }),
    );
    await writeFile(new URL(`${path}.br`, directoryUrl), await promisify(brotliCompress)(bytes));
  };
  await Promise.all(paths.filter((path) => /\.(js|ttf|html)$/.test(path)).map(compressFile));
}
