import omit from 'lodash/omit';
import pull from 'lodash/pull';
import uniqueId from 'lodash/uniqueId';
import { createResponseError } from '@/api/ApiError';

/** Returns the CRUD operations of the array `state[name]`. `buildEntity(fields)` adds the defaults. */
export function createCollection(state, name, buildEntity) {
  state[name] = [...(state[name] ?? [])];

  function findEntity({ id }) {
    const entity = state[name].find(candidate => candidate.id === id);
    if (!entity) {
      throw createResponseError(404, { code: 'notFound' });
    }
    return entity;
  }

  return {
    list: () => ({ items: state[name] }),
    get: findEntity,
    create(fields) {
      const entity = buildEntity({
        ...omit(fields, 'idempotencyKey'),
        id: uniqueId(`${name}-`),
      });
      state[name].push(entity);
      return entity;
    },
    update(fields) {
      const index = state[name].indexOf(findEntity(fields));
      state[name][index] = { ...state[name][index], ...fields };
      return state[name][index];
    },
    delete(params) {
      pull(state[name], findEntity(params));
    },
  };
}
