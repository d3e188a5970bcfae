import { once } from 'node:events';
import { createServer, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import type { WeatherService } from '../../functions/src/catalogue/forecasts';
import { forecastReply } from '../desk/forecast';

function answerWell(response: ServerResponse, query: URLSearchParams) {
  const { status, body } = forecastReply(query);
  response.writeHead(status).end(JSON.stringify(body));
}

/** A weather service on loopback that keeps its requests. Set `answer` to make it misbehave. */
export async function startWeatherService() {
  const server = createServer((request, response) => {
    const url = new URL(request.url ?? '/', service.url);
    upstream.requests.push(url);
    upstream.answer(response, url.searchParams);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const { port } = server.address() as AddressInfo;
  const service: WeatherService = {
    url: `http://127.0.0.1:${port}`,
    attribution: 'Test weather',
    timeoutMs: 20_000,
  };
  const requests: URL[] = [];
  const upstream = {
    service,
    requests,
    answer: answerWell,
    latitudesAsked: () =>
      requests.flatMap((url) => url.searchParams.get('latitude')?.split(',').map(Number) ?? []),
    stop: () => server.close().closeAllConnections(),
  };
  return upstream;
}
