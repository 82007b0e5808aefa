import type {Location} from '@dueback/domain/api/locations';
import type {PairReaderInput, ReaderStatus} from '@dueback/domain/api/readers';
import {READER_REQUIRED_MESSAGE} from '@dueback/domain/orders/payments';

import type {StaffContext} from '../../context';
import {getBusiness} from '../businesses/businessRepository';
import {requireLocation, updateLocation} from '../locations/locationService';
import {openTerminal} from '../merchantAccount/merchantAccountService';
import {listTerminalAccounts} from '../merchantAccount/terminalAccountRepository';
import {findReaderLock} from './readerLockRepository';
import {describeBusyReader} from './readerQueue';

export async function testReader(
  context: StaffContext,
  readerId: string,
): Promise<ReaderStatus> {
  const {merchantAccountType} = await getBusiness(context);
  if (merchantAccountType === 'standalone') {
    return {isReady: true, message: 'Card machine paired'};
  }
  const [account] = await listTerminalAccounts(context);
  if (!account) {
    return {
      isReady: false,
      message: 'An Admin must connect the merchant account in Settings.',
    };
  }
  const lock = await findReaderLock(context, readerId);
  if (lock?.paymentOrderNumber) {
    return {
      isReady: false,
      message: describeBusyReader(lock.paymentOrderNumber),
    };
  }
  const terminal = await openTerminal(context, account, readerId);
  return terminal.getReaderStatus();
}

export async function getReaderStatus(
  context: StaffContext,
  locationId: string,
): Promise<ReaderStatus> {
  const {readerId} = await requireLocation(context, locationId);
  return readerId
    ? testReader(context, readerId)
    : {isReady: false, message: READER_REQUIRED_MESSAGE};
}

export async function pairReader(
  context: StaffContext,
  locationId: string,
  input: PairReaderInput,
): Promise<Location> {
  await requireLocation(context, locationId);
  return updateLocation(context, locationId, input);
}
