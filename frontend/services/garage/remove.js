import { api } from '../api';

/** A delete that finds nothing has done its job, as when its first reply was lost. */
export const remove = (path) =>
  api.delete(path).catch((error) => {
    if (error.code !== 'not_found') throw error;
  });
