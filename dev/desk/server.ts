import { once } from 'node:events';
import { createServer, type IncomingMessage } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { host, ports, urlOf } from '../stack/address';
import { valleyPictures } from '../valley/pictures';
import { forecastReply } from './forecast';
import { createMailbox } from './mailbox';

interface Reply {
  status: number;
  type: string;
  body: string | Buffer;
}

const json = (body: unknown, status = 200): Reply => ({
  status,
  type: 'application/json',
  body: JSON.stringify(body),
});
const NOT_FOUND = json(null, 404);

/** Photos, in memory, starting with the sample valley's. */
function createMediaShelf() {
  const files = new Map<string, Reply>();
  for (const [key, body] of valleyPictures()) files.set(key, { status: 200, type: 'image/svg+xml', body });

  return async (key: string, request: IncomingMessage): Promise<Reply> => {
    if (request.method === 'GET') return files.get(key) ?? NOT_FOUND;
    if (request.method === 'PUT')
      files.set(key, { status: 200, type: 'image/jpeg', body: await buffer(request) });
    if (request.method === 'DELETE') files.delete(key);
    return json(null);
  };
}

/** What an operator provides in production: an SMTP server, weather and somewhere to keep photos. */
export async function startDeskServers() {
  const { mails, smtp } = createMailbox();
  const media = createMediaShelf();

  async function answer(request: IncomingMessage): Promise<Reply> {
    const { pathname, searchParams } = new URL(request.url ?? '/', urlOf('desk'));
    if (pathname.startsWith('/media/'))
      return media(decodeURIComponent(pathname.slice('/media/'.length)), request);
    if (pathname.startsWith('/map/')) return (await import('../map/tiles')).tileReply(pathname) ?? NOT_FOUND;
    if (pathname === '/mail')
      return json(mails.filter(({ to }) => to === (searchParams.get('to') ?? to)).slice(0, 20));
    if (pathname !== '/v1/forecast') return NOT_FOUND;
    const { status, body } = forecastReply(searchParams);
    return json(body, status);
  }

  const http = createServer((request, response) => {
    answer(request).then(
      ({ status, type, body }) =>
        response
          .writeHead(status, {
            'content-type': type,
            'access-control-allow-origin': '*',
            'access-control-allow-methods': '*',
            'access-control-allow-headers': '*',
          })
          .end(body),
      () => response.destroy(),
    );
  });
  await Promise.all([
    once(http.listen(ports().desk, host()), 'listening'),
    once(smtp.listen(ports().smtp, host()), 'listening'),
  ]);
}
