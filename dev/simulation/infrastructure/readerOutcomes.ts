import type {Random} from '../../random';
import type {SimulatedOutcome} from '../../terminal/simulatedReaders';
import {type Counters, incrementCounter} from '../counters';

const MAX_DELAY_MS = 60;
const OFFLINE_MS = 200;

const WEIGHTED_OUTCOMES: (SimulatedOutcome & {weight: number})[] = [
  {weight: 70},
  {weight: 5, tipAmount: 150},
  {weight: 4, approvedAmount: 300},
  {weight: 8, result: 'decline'},
  {weight: 3, fault: 'lose_request'},
  {weight: 5, fault: 'lose_reply'},
  {weight: 4, fault: 'disconnect'},
  {weight: 1, fault: 'disconnect', result: 'decline'},
];

export function pickReaderOutcome(
  random: Random,
  faultCounts: Counters,
): SimulatedOutcome {
  const outcome = random.pickWeighted(WEIGHTED_OUTCOMES);
  if (outcome.fault) {
    incrementCounter(faultCounts, `reader_${outcome.fault}`);
  }
  return {
    ...outcome,
    offlineMs: OFFLINE_MS,
    delayMs: random.pickInteger(0, MAX_DELAY_MS),
    isAbortIgnored: random.pickBoolean(30),
  };
}
