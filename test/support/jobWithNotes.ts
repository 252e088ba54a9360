import { photo } from './mediaFiles';
import { assign, bookMove } from './moves';

/** Today's move with a helper on it, and short ways to write and read its notes and files. */
export async function jobWithNotes({ owner, hire }, fields) {
  const helper = await hire('helper', { name: 'Hugo Helper' });
  const job = await bookMove(owner, fields);
  const assignment = await assign(owner, job, [helper]);
  const params = { id: job.id };
  return {
    owner,
    hire,
    helper,
    job,
    params,
    write: (person, text, body) =>
      person.call('createNote', { params, body: { audience: 'crew', text, ...body } }),
    upload: async (person, body = {}, file) =>
      person.call('uploadMedia', { params, body }, file ?? (await photo())),
    notesFor: async (person, query) => (await person.call('listNotes', { params, query })).items,
    mediaFor: async (person, query) => (await person.call('listMedia', { params, query })).items,
    takeHelperOff: () => owner.call('deleteAssignment', { params: { id: assignment.id } }),
  };
}
