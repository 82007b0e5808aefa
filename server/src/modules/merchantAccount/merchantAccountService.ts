import {createInputError} from '@dueback/domain/api/errors';
import type {
  MerchantAccountInput,
  MerchantAccountStatus,
  NexoAccountInput,
} from '@dueback/domain/api/merchantAccount';

import type {BusinessContext} from '../../context';
import {incrementCounter} from '../../database/counters';
import {createId} from '../../database/ids';
import {runTransaction} from '../../database/transaction';
import {
  decryptText,
  encryptText,
  hashText,
  type SecretKeys,
} from '../../secrets';
import {createNexoTerminal} from '../../terminal/nexoTerminal';
import {isPermittedUrl} from '../../terminal/outboundHttp';
import type {PaymentTerminal} from '../../terminal/paymentTerminal';
import {getBusiness, updateBusinessRow} from '../businesses/businessRepository';
import {
  findLatestTerminalAccount,
  type TerminalAccount,
  upsertTerminalAccount,
} from './terminalAccountRepository';

export async function getMerchantAccountStatus(
  context: BusinessContext,
): Promise<MerchantAccountStatus> {
  const {merchantAccountType, merchantAccountId} = await getBusiness(context);
  return {
    connected: merchantAccountType !== null,
    type: merchantAccountType,
    merchantAccountId,
  };
}

/** A stored API key is never sent to a newly entered address, so `endpointUrl` needs `apiKey`. */
async function buildTerminalAccount(
  {businessId, config, keys}: BusinessContext,
  {merchantAccountId, endpointUrl, apiKey}: NexoAccountInput,
  storedAccount: TerminalAccount | undefined,
): Promise<Omit<TerminalAccount, 'revision' | 'encryptedHmacKey'>> {
  const encryptedApiKey = apiKey && (await encryptText(keys, apiKey));
  if (storedAccount && !endpointUrl) {
    return {
      ...storedAccount,
      encryptedApiKey: encryptedApiKey || storedAccount.encryptedApiKey,
    };
  }
  if (!endpointUrl || !isPermittedUrl(endpointUrl, config.outboundAllowedIps)) {
    throw createInputError(
      'endpointUrl',
      'Enter the public https:// address that your provider gave you.',
    );
  }
  if (!encryptedApiKey) {
    throw createInputError('apiKey', 'Enter the API key for this address.');
  }
  return {
    id: createId(),
    businessId,
    merchantAccountId,
    endpointHash: hashText(endpointUrl),
    encryptedEndpointUrl: await encryptText(keys, endpointUrl),
    encryptedApiKey,
  };
}

async function saveTerminalAccount(
  transaction: BusinessContext,
  input: NexoAccountInput,
): Promise<void> {
  const revision = await incrementCounter(transaction, 'terminal_accounts');
  const storedAccount = await findLatestTerminalAccount(
    transaction,
    input.merchantAccountId,
  );
  await upsertTerminalAccount(transaction, {
    ...(await buildTerminalAccount(transaction, input, storedAccount)),
    revision,
    encryptedHmacKey: input.notificationHmacKey
      ? await encryptText(transaction.keys, input.notificationHmacKey)
      : (storedAccount?.encryptedHmacKey ?? null),
  });
}

export async function connectMerchantAccount(
  context: BusinessContext,
  input: MerchantAccountInput,
): Promise<MerchantAccountStatus> {
  await runTransaction(context, async transaction => {
    if (input.type === 'nexo') {
      await saveTerminalAccount(transaction, input);
    }
    await updateBusinessRow(transaction, {
      merchantAccountType: input.type,
      merchantAccountId: input.merchantAccountId,
    });
  });
  return getMerchantAccountStatus(context);
}

/** Returns null for a credential that is absent, or was stored under another `APP_SECRET`. */
export async function decryptCredential(
  keys: SecretKeys,
  ciphertext: string | null,
): Promise<string | null> {
  return ciphertext && decryptText(keys, ciphertext).catch(() => null);
}

export async function openTerminal(
  {config, keys}: BusinessContext,
  account: TerminalAccount,
  readerId: string,
  signal?: AbortSignal,
): Promise<PaymentTerminal> {
  return createNexoTerminal({
    endpointUrl: await decryptCredential(keys, account.encryptedEndpointUrl),
    apiKey: await decryptCredential(keys, account.encryptedApiKey),
    merchantAccountId: account.merchantAccountId,
    readerId,
    allowedIps: config.outboundAllowedIps,
    signal,
  });
}
