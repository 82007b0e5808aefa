import {randomBytes} from 'node:crypto';

import express from 'express';

import {type LoopbackServer, startLoopbackServer} from '../loopbackServer';
import {type ReaderOptions, SimulatedReaders} from './simulatedReaders';

export interface SimulatorOptions extends ReaderOptions {
  port?: number;
  apiKey?: string;
}

export interface TerminalSimulator extends SimulatedReaders, LoopbackServer {
  /** The credential fields of `PUT /merchant-account`. */
  credentials: {
    endpointUrl: string;
    apiKey: string;
    notificationHmacKey: string;
  };
}

/** Serves simulated card readers over HTTP, as an acquirer's Terminal API does. */
export async function startTerminalSimulator(
  options: SimulatorOptions = {},
): Promise<TerminalSimulator> {
  const {port, apiKey = randomBytes(16).toString('hex')} = options;
  const readers = new SimulatedReaders(options);
  const app = express();
  app.post('/nexo', express.json(), async (request, response) => {
    if (request.get('X-API-Key') !== apiKey) {
      response.sendStatus(401);
      return;
    }
    const body = await readers.handleRequest(request.body.SaleToPOIRequest);
    if (body === null) {
      response.destroy();
    } else {
      response.send(body);
    }
  });
  const server = await startLoopbackServer(app, port);
  return Object.assign(readers, server, {
    credentials: {
      endpointUrl: `${server.url}/nexo`,
      apiKey,
      notificationHmacKey: randomBytes(32).toString('hex'),
    },
  });
}
