import express from 'express';

import {appendQuery} from '../apiClient';
import {type LoopbackServer, startLoopbackServer} from '../loopbackServer';
import type {MailInbox} from '../mailInbox';
import {postSampleOnlineOrder} from '../sampleOnlineOrder';
import type {TerminalSimulator} from '../terminal/simulator';
import {OUTCOME_CHOICES} from './outcomeChoices';
import {renderPage} from './page';

interface ControlledServices {
  simulator: TerminalSimulator;
  inbox: Pick<MailInbox, 'messages'>;
  apiUrl: string;
}

/** Serves the page from which a developer controls the reader simulator, posts online orders and reads the mail inbox. */
export function startControlPanel({
  simulator,
  inbox,
  apiUrl,
}: ControlledServices): Promise<LoopbackServer> {
  const app = express();

  app.get('/', (request, response) => {
    response.send(
      renderPage(
        simulator,
        inbox.messages,
        String(request.query.message ?? ''),
      ),
    );
  });

  app.post('/outcomes/:index', (request, response) => {
    const outcome = OUTCOME_CHOICES[Number(request.params.index)]?.outcome;
    simulator.queuedOutcomes.length = 0;
    if (outcome) {
      simulator.queueOutcome(outcome);
    }
    response.redirect(303, '/');
  });

  app.post('/online-orders', async (_request, response) => {
    const message = await postSampleOnlineOrder(apiUrl).then(
      order => `Order #${order.number} posted.`,
      (error: Error) => error.message,
    );
    response.redirect(303, appendQuery('/', {message}));
  });

  app.get('/mail/:mailIndex/attachments/:index', (request, response) => {
    const {mailIndex, index} = request.params;
    const attachment =
      inbox.messages[Number(mailIndex)]?.attachments[Number(index)];
    if (attachment) {
      response.attachment(attachment.fileName).send(attachment.content);
    } else {
      response.sendStatus(404);
    }
  });

  return startLoopbackServer(app);
}
