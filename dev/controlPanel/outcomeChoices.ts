import type {SimulatedOutcome} from '../terminal/simulatedReaders';

const OFFLINE_MS = 2000;

/** The first choice is the default when no outcome is queued. */
export const OUTCOME_CHOICES: {label: string; outcome?: SimulatedOutcome}[] = [
  {label: 'Approve'},
  {label: 'Decline', outcome: {result: 'decline'}},
  {
    label: 'Disconnect',
    outcome: {result: 'decline', fault: 'disconnect', offlineMs: OFFLINE_MS},
  },
  {label: 'Approve and lose the reply', outcome: {fault: 'lose_reply'}},
  {
    label: 'Approve after a disconnect',
    outcome: {fault: 'disconnect', offlineMs: OFFLINE_MS},
  },
];
