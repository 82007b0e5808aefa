import {randomUUID} from 'node:crypto';

import {appendQuery} from '../../../dev/apiClient';
import {isReference} from './scenario';

const isContainer = value =>
  Array.isArray(value) || value?.constructor === Object;

/** Returns every value nested in `container`, with its dotted path. */
export function listFields(container, prefix = '') {
  return Object.entries(container).flatMap(([key, value]) => [
    {path: prefix + key, value},
    ...(isContainer(value) ? listFields(value, `${prefix}${key}.`) : []),
  ]);
}

/** Returns a copy of `container` that has `value` at the dotted `path`. */
export function replaceField(container, path, value) {
  const [key, ...remainingKeys] = path.split('.');
  const child =
    remainingKeys.length > 0
      ? replaceField(container[key], remainingKeys.join('.'), value)
      : value;
  return Array.isArray(container)
    ? container.with(Number(key), child)
    : {...container, [key]: child};
}

/** Replaces each reference in `input` with its value in `scenario`. */
export async function resolveInput(scenario, input) {
  let resolvedInput = input;
  for (const {path, value} of listFields(input)) {
    if (isReference(value)) {
      resolvedInput = replaceField(
        resolvedInput,
        path,
        await scenario.resolveReference(value),
      );
    }
  }
  return resolvedInput;
}

/** Returns the least privileged credential that `access` admits. */
export function getToken(scenario, access) {
  const reference = {
    staff: '$staff.login.accessToken',
    admin: '$store.login.accessToken',
    storefront: '$apiKey.key',
  }[access];
  return reference && scenario.resolveReference(reference);
}

function encodeBody({body, form, rawBody}) {
  if (rawBody !== undefined || !form) {
    return rawBody ?? JSON.stringify(body);
  }
  const formData = new FormData();
  Object.entries(form).forEach(([name, value]) => formData.set(name, value));
  return formData;
}

/** Resolves to the status and text of the response. An event stream is closed unread. */
export async function sendRequest(server, {route}, input, token) {
  const [method, pathPattern] = route.split(' ');
  const path = pathPattern.replace(/:(\w+)/g, (_, name) =>
    encodeURIComponent(String(input.params[name]).toWellFormed()),
  );
  const response = await fetch(
    server.apiUrl + appendQuery(path, input.query ?? {}),
    {
      method,
      headers: {
        'Idempotency-Key': randomUUID(),
        ...(token && {Authorization: `Bearer ${token}`}),
      },
      body: encodeBody(input),
    },
  );
  if (response.headers.get('Content-Type')?.startsWith('text/event-stream')) {
    await response.body.cancel();
    return {status: response.status, text: ''};
  }
  return {status: response.status, text: await response.text()};
}
