import {randomUUID} from 'node:crypto';

import {BUSINESS_FACTORIES} from './businessResources';
import {LOCATION_FACTORIES} from './locationResources';

const FACTORIES = {...LOCATION_FACTORIES, ...BUSINESS_FACTORIES};

/** A reference such as `$outOrder.lines.0.id` names a resource, then a path within it. */
export function isReference(value) {
  return typeof value === 'string' && value.startsWith('$');
}

export function parseReference(reference) {
  const [resourceName, ...path] = reference.slice(1).split('.');
  return {resourceName, path};
}

/**
 * Returns one business at one location. Each resource is a promise that is
 * created on first access, and each generated name starts with `label`.
 * With `parent`, the scenario is another location of the parent's business.
 */
export function createScenario(server, {label = 'Harbor', parent} = {}) {
  const promises = {};
  const scenario = {
    server,
    label,
    createName: () => `${label}-${randomUUID().slice(0, 8)}`,
    async resolveReference(reference) {
      const {resourceName, path} = parseReference(reference);
      return path.reduce(
        (value, key) => value[key],
        await scenario[resourceName],
      );
    },
    async createAllResources() {
      for (const resourceName of Object.keys(FACTORIES)) {
        await scenario[resourceName];
      }
    },
  };
  for (const [name, createResource] of Object.entries(FACTORIES)) {
    const isInherited = parent && name in BUSINESS_FACTORIES;
    Object.defineProperty(scenario, name, {
      get: () =>
        isInherited
          ? parent[name]
          : (promises[name] ??= createResource(scenario)),
    });
  }
  return scenario;
}
