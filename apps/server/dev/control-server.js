import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { z } from 'zod';

const INBOX_PAGE_URL = new URL('inbox.html', import.meta.url);
const clockSchema = z.object({ now: z.iso.datetime({ offset: true }).nullable() });

/** Serves the mail inbox and the controls for the reader and the clock, on loopback only. */
export async function startControlServer({ port, inbox, setReaderMode, setCurrentTime }) {
  async function handleRequest(request, response) {
    const { pathname, searchParams } = new URL(request.url, 'http://127.0.0.1');
    switch (`${request.method} ${pathname}`) {
      case 'GET /':
        return response.setHeader('Content-Type', 'text/html').end(await readFile(INBOX_PAGE_URL));
      case 'GET /messages': {
        const messages = searchParams.has('to')
          ? inbox.findMessages(searchParams.get('to'))
          : inbox.messages;
        return response.setHeader('Content-Type', 'application/json').end(JSON.stringify(messages));
      }
      case 'PUT /reader':
        setReaderMode((await json(request)).mode);
        return response.writeHead(204).end();
      case 'PUT /clock':
        await setCurrentTime(clockSchema.parse(await json(request)).now);
        return response.writeHead(204).end();
      default:
        return response.writeHead(404).end();
    }
  }

  const server = createServer((request, response) => {
    handleRequest(request, response).catch((error) => response.writeHead(400).end(error.message));
  });
  await once(server.listen(port, '127.0.0.1'), 'listening');
  return `http://127.0.0.1:${server.address().port}`;
}
