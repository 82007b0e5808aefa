/** Calls addresses that users supply: public HTTPS ones, and those in `OUTBOUND_ALLOWED_IPS`. */
import {BlockList, isIP, isIPv6} from 'node:net';

import axios from 'axios';
import {useAgent as createFilteringAgent} from 'request-filtering-agent';

export const MAX_RESPONSE_BYTES = 1024 * 1024;

interface OutboundRequest {
  url: string;
  headers: Record<string, string>;
  body: unknown;
  timeoutMs: number;
  allowedIps: readonly string[];
  signal?: AbortSignal;
}

/** Only after `interrupted` can the host have received the request. */
export type ConnectionFailure =
  'blocked' | 'unreachable' | 'untrusted_certificate' | 'interrupted';

export type OutboundResult =
  {status: number; body: unknown} | {failure: ConnectionFailure};

class BlockedAddressError extends Error {}

function getAddressFamily(address: string): 'ipv4' | 'ipv6' {
  return isIPv6(address) ? 'ipv6' : 'ipv4';
}

function isListedAddress(
  address: string,
  allowedIps: readonly string[],
): boolean {
  const list = new BlockList();
  for (const entry of allowedIps) {
    const [network = '', prefixLength] = entry.split('/');
    if (prefixLength) {
      list.addSubnet(network, Number(prefixLength), getAddressFamily(network));
    } else {
      list.addAddress(network, getAddressFamily(network));
    }
  }
  return list.check(address, getAddressFamily(address));
}

/** Checks what can be known without DNS. `postJson` checks the resolved address of each connection. */
export function isPermittedUrl(
  url: string,
  allowedIps: readonly string[],
): boolean {
  const {protocol, hostname} = new URL(url);
  const host = hostname.replace(/^\[|\]$/g, '');
  if (isIP(host)) {
    return isListedAddress(host, allowedIps);
  }
  return (protocol === 'https:' && host.includes('.')) || allowedIps.length > 0;
}

function classifyError(error: unknown): ConnectionFailure {
  if (error instanceof BlockedAddressError) {
    return 'blocked';
  }
  const {code = '', syscall, cause} = error as NodeJS.ErrnoException;
  if (cause) {
    return classifyError(cause);
  }
  // Node reports an AggregateError when every address of a host fails to connect.
  if (
    error instanceof AggregateError ||
    syscall === 'connect' ||
    syscall === 'getaddrinfo'
  ) {
    return 'unreachable';
  }
  return /CERT|LEAF_SIGNATURE/.test(code)
    ? 'untrusted_certificate'
    : 'interrupted';
}

/** Rejects only when `signal` aborts. A response body that is not JSON is returned as text. */
export async function postJson({
  url,
  headers,
  body,
  timeoutMs,
  allowedIps,
  signal,
}: OutboundRequest): Promise<OutboundResult> {
  const {href, protocol} = new URL(url);
  // A new connection for each request, so that a reset never comes from a stale socket.
  const agent = createFilteringAgent(href, {
    // `filter` alone decides, because the built-in checks throw errors without a type.
    allowPrivateIPAddress: true,
    allowMetaIPAddress: true,
    filter(address, {range}) {
      const isPublicHttps = protocol === 'https:' && range === 'unicast';
      if (!isPublicHttps && !isListedAddress(address, allowedIps)) {
        throw new BlockedAddressError();
      }
      return true;
    },
  });
  const timeoutController = new AbortController();
  const timer = setTimeout(() => timeoutController.abort(), timeoutMs);
  try {
    const response = await axios.post(href, body, {
      headers,
      httpAgent: agent,
      httpsAgent: agent,
      proxy: false,
      maxRedirects: 0,
      maxContentLength: MAX_RESPONSE_BYTES,
      validateStatus: null,
      signal: signal
        ? AbortSignal.any([signal, timeoutController.signal])
        : timeoutController.signal,
    });
    return {status: response.status, body: response.data};
  } catch (error) {
    signal?.throwIfAborted();
    return {failure: classifyError(error)};
  } finally {
    clearTimeout(timer);
  }
}
