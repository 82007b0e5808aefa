import type {
  MerchantAccountInput,
  MerchantAccountStatus,
} from '@dueback/domain/api/merchantAccount';

import type {StaffContext} from '../../context';
import {getBusiness, updateBusinessRow} from '../businesses/businessRepository';

export async function getMerchantAccountStatus(
  context: StaffContext,
): Promise<MerchantAccountStatus> {
  const {merchantAccountType, merchantAccountId} = await getBusiness(context);
  return {
    connected: merchantAccountType !== null,
    type: merchantAccountType,
    merchantAccountId,
  };
}

export async function connectMerchantAccount(
  context: StaffContext,
  input: MerchantAccountInput,
): Promise<MerchantAccountStatus> {
  await updateBusinessRow(context, {
    merchantAccountType: input.type,
    merchantAccountId: input.merchantAccountId,
  });
  return getMerchantAccountStatus(context);
}
