import { createServer, request as forward } from 'node:http';
import { connect } from 'node:net';
import { pipeline } from 'node:stream';
import { listen } from './listen';

/**
 * One phone's way to a server. Set `fault` to a function of the request line that gives
 * `drop` (it never arrives), `loseReply` (it is carried out, unheard), `double` (it arrives twice)
 * or `topUpPage`.
 */
export async function openNetwork(serverUrl) {
  const relay = createServer(async (request, response) => {
    const line = `${request.method} ${request.url}`;
    network.requests.push(line);
    const fault = await network.fault(line);
    if (fault === 'drop') return response.destroy();
    if (fault === 'topUpPage')
      return response.writeHead(200, { 'content-type': 'text/html' }).end('<h1>Rechargez !</h1>');

    const target = [
      network.serverUrl + request.url,
      { method: request.method, headers: request.headers },
    ];
    if (fault === 'double')
      request.pipe(forward(...target, echo => echo.resume()).on('error', () => {}));
    const onward = forward(...target, reply => {
      if (fault === 'loseReply') return reply.resume().on('end', () => response.destroy());
      pipeline(reply, response.writeHead(reply.statusCode, reply.headers), () => {});
    });
    request.pipe(onward.on('error', () => response.destroy()));
  });

  relay.on('upgrade', async ({ url, headers }, socket) => {
    socket.on('error', () => socket.destroy());
    network.sockets++;
    if (await network.fault(`GET ${url}`)) return socket.destroy();
    const onward = connect(new URL(network.serverUrl).port, '127.0.0.1');
    const fields = Object.entries(headers).map(([name, value]) => `${name}: ${value}\r\n`);
    onward.write(`GET ${url} HTTP/1.1\r\n${fields.join('')}\r\n`);
    pipeline(socket, onward, socket, () => {});
  });

  const network = {
    ...(await listen(relay)),
    serverUrl,
    requests: [],
    sockets: 0,
    fault: () => undefined,
    goDown() {
      network.fault = () => 'drop';
      network.cut();
    },
    comeBack() {
      network.fault = () => undefined;
    },
  };
  return network;
}
