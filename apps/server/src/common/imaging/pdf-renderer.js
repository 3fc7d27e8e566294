import { fork } from 'node:child_process';
import pLimit from 'p-limit';
import sharp from 'sharp';

const RENDER_PROCESS_URL = new URL('pdf-render-process.js', import.meta.url);
const RENDER_TIMEOUT_MS = 10_000;
const MAX_WASM_MEMORY_PAGES = 8192; // 512 MiB
const MAX_CONCURRENT_RENDERS = 2;

const limitConcurrency = pLimit(MAX_CONCURRENT_RENDERS);

function runRenderProcess(request, signal) {
  signal?.throwIfAborted();
  return new Promise((resolve, reject) => {
    const child = fork(RENDER_PROCESS_URL, {
      execArgv: [`--wasm-max-mem-pages=${MAX_WASM_MEMORY_PAGES}`],
      // The child parses untrusted input, so it inherits no secrets and writes to no log.
      env: {},
      stdio: ['ignore', 'ignore', 'ignore', 'ipc'],
      serialization: 'advanced',
      timeout: RENDER_TIMEOUT_MS,
      killSignal: 'SIGKILL',
      signal,
    });
    child.once('message', (page) => {
      resolve(page);
      child.kill('SIGKILL');
    });
    child.on('error', reject);
    child.once('exit', (exitCode, exitSignal) => {
      reject(new Error(`The PDF render process exited with ${exitSignal ?? exitCode}`));
    });
    child.send(request);
  });
}

/**
 * Renders one page in a child process, with its longer side scaled to `longSidePixels`. Rejects if
 * the PDF is corrupt or locked, lacks the page, exceeds a resource limit, or `signal` aborts.
 * @returns {Promise<{image: import('sharp').Sharp, pageCount: number}>}
 */
export async function renderPdfPage(bytes, { pageNumber = 1, longSidePixels = 2400, signal } = {}) {
  const { pixels, width, height, pageCount } = await limitConcurrency(() =>
    runRenderProcess({ bytes, pageNumber, longSidePixels }, signal),
  );
  return { image: sharp(pixels, { raw: { width, height, channels: 4 } }).removeAlpha(), pageCount };
}
