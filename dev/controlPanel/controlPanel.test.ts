import {afterEach, beforeEach, expect, it} from 'vitest';

import {startTerminalSimulator} from '../terminal/simulator';
import {startControlPanel} from './controlPanel';

const MAIL = {
  recipients: ['<b>@example.com'],
  subject: '<b>Receipt',
  text: '<b>Maya',
  attachments: [{fileName: '<b>.pdf', content: Buffer.from('PDF')}],
};
let simulator;
let panel;

beforeEach(async () => {
  simulator = await startTerminalSimulator();
  panel = await startControlPanel({simulator, inbox: {messages: [MAIL]}});
});

afterEach(() => Promise.all([panel.stop(), simulator.stop()]));

it('escapes the text of a mail', async () => {
  const page = await (await fetch(panel.url)).text();

  expect(page).toContain('&#60;b&#62;Maya');
  expect(page).not.toContain('<b>');
});

it('queues only the outcome that was chosen last', async () => {
  await fetch(`${panel.url}/outcomes/2`, {method: 'POST'});
  await fetch(`${panel.url}/outcomes/1`, {method: 'POST'});

  expect(simulator.queuedOutcomes).toEqual([{result: 'decline'}]);
});
