import type {ImportResource} from '@dueback/domain/api/imports';
import {FIELD_LABELS, type ImportTarget} from '@dueback/domain/imports/fields';
import {isCurrencyCode} from '@dueback/domain/money/currency';
import {foldText} from '@dueback/domain/text';

import {HEADER_NAMES} from './headerNames';

export function normalizeHeader(header: string): string {
  return foldText(header).replace(/[^\p{L}\p{N}]/gu, '');
}

/** Returns the "€" of "Price (€)" or the "USD" of "Price USD". */
export function findHeaderCurrencySign(header: string): string | undefined {
  const code = /\b[A-Z]{3}(?=[)\]]?$)/.exec(header)?.[0];
  return code && isCurrencyCode(code) ? code : /\p{Sc}/u.exec(header)?.[0];
}

function splitNames(names = ''): string[] {
  return names.split(',').map(normalizeHeader).filter(Boolean);
}

function listTargetNames(
  resource: ImportResource,
  {field, location}: ImportTarget,
): string[] {
  const names = [
    ...splitNames(FIELD_LABELS[resource][field]),
    ...splitNames(HEADER_NAMES[resource].common[field]),
  ];
  if (!location) {
    return names;
  }
  const locationName = normalizeHeader(location.name);
  return names.flatMap(name => [
    name + locationName,
    `${name}at${locationName}`,
    locationName + name,
  ]);
}

/** Returns the target of each header. `hasValues` is false for the index of an empty column. */
export type HeaderMatcher = (
  headers: readonly string[],
  hasValues?: (columnIndex: number) => boolean,
) => (ImportTarget | undefined)[];

export function createHeaderMatcher(
  resource: ImportResource,
  targets: readonly ImportTarget[],
): HeaderMatcher {
  const {fallback, layouts} = HEADER_NAMES[resource];
  const targetByValue = new Map(targets.map(target => [target.value, target]));
  // Reversed, so that a plain field takes precedence over a location's field of the same name.
  const valueByName = new Map(
    targets
      .toReversed()
      .flatMap(target =>
        listTargetNames(resource, target).map(name => [name, target.value]),
      ),
  );

  function matchCommonName(header: string): string | undefined {
    const headerWithoutSign = header
      .replace(findHeaderCurrencySign(header) ?? '', '')
      .replace(/ in $/, '');
    return (
      valueByName.get(normalizeHeader(header)) ??
      valueByName.get(normalizeHeader(headerWithoutSign))
    );
  }

  return (headers, hasValues = () => true) => {
    const names = headers.map(normalizeHeader);
    const layout = layouts.find(({signature}) =>
      splitNames(signature).some(name => names.includes(name)),
    );
    const layoutFieldByName = new Map(
      Object.entries(layout?.names ?? {}).flatMap(([field, fieldNames]) =>
        splitNames(fieldNames).map(name => [name, field]),
      ),
    );
    const values = headers.map(
      header =>
        layoutFieldByName.get(normalizeHeader(header)) ??
        matchCommonName(header),
    );
    for (const [field, fieldNames] of Object.entries(fallback)) {
      const isProvided = values.some(
        (value, index) => value === field && hasValues(index),
      );
      const columnIndex = splitNames(fieldNames)
        .map(name => names.indexOf(name))
        .find(index => index >= 0 && !values[index] && hasValues(index));
      if (!isProvided && columnIndex !== undefined) {
        values[columnIndex] = field;
      }
    }
    // Square names its own location in the header. With only one, the column is a plain quantity.
    const [quantityName, otherQuantityName] = names.filter(name =>
      name.startsWith('currentquantity'),
    );
    if (quantityName && !otherQuantityName) {
      values[names.indexOf(quantityName)] ??= 'units';
    }
    return values.map(value => targetByValue.get(value ?? ''));
  };
}
