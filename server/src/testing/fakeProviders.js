import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';

const read = (file) => readFileSync(new URL(`providers/${file}`, import.meta.url), 'utf8');

const REPLIES = ['lichess', 'chesscom'].flatMap((source) =>
  Object.entries(JSON.parse(read(`${source}/index.json`))).map(([file, { request, status }]) => ({
    path: request.split(' ')[1],
    status,
    body: read(`${source}/${file}`),
  })),
);

/** Lichess and Chess.com on loopback, answering with made-up bodies in their real shapes. */
export async function startFakeProviders() {
  const fake = { requests: [], override: null };
  const server = createServer(async (request, response) => {
    const path = request.url.split('?')[0].toLowerCase();
    fake.requests.push({
      path,
      userAgent: request.headers['user-agent'],
      body: await text(request),
    });
    const { status, body } = fake.override ??
      REPLIES.find((reply) => reply.path === path) ?? { status: 500 };
    response.writeHead(status).end(body);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const url = `http://127.0.0.1:${server.address().port}`;
  return Object.assign(fake, {
    settings: { LICHESS_URL: url, CHESSCOM_URL: url },
    close: () => server.close(),
  });
}
