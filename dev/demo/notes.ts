import type { Job } from '@walkboard/domain/api/records/job';
import type { MediaTag } from '@walkboard/domain/media';
import type { Audience } from '@walkboard/domain/notes';
import { addMinutes, daysBetween, earlierOf, nowInstant, toWallClock } from '@walkboard/domain/time';
import type { SignedIn } from '../apiClient';
import type { Demo } from './demo';
import { loginOf } from './people';
import { picture, type Scene } from './pictures';

interface Entry {
  /** `crew` is whoever stands last on the job's first assignment. */
  by: 'owner' | 'manager' | 'dispatcher' | 'crew';
  text: string;
  audience?: Audience;
  pinned?: boolean;
  editedTo?: string;
  photos?: [Scene, MediaTag, string][];
}

const STORIES: Entry[][] = [
  [
    { by: 'dispatcher', pinned: true, text: 'Gate code 4821. Park on the left of the hydrant.' },
    { by: 'manager', audience: 'office', text: 'Second move with us. Waive the stair fee if they ask.' },
    {
      by: 'crew',
      text: 'Scratch on the dresser, there before we touched it.',
      editedTo:
        'Scratch on the middle drawer of the dresser, there before we touched it. Showed the customer.',
      photos: [
        ['dresser', 'damage', 'Middle drawer, right side'],
        ['sofa', 'before', 'Sofa, no marks'],
      ],
    },
  ],
  [
    {
      by: 'manager',
      pinned: true,
      text: 'Upright piano upstairs. Bring the piano board and four straps.',
      photos: [['piano', 'before', 'From the survey']],
    },
    { by: 'owner', audience: 'office', text: 'The building has our certificate of insurance on file.' },
  ],
  [
    {
      by: 'dispatcher',
      text: 'The freight elevator is ours until noon. Ask for the super at the side door.',
    },
    {
      by: 'crew',
      text: 'Kitchen is packed and labelled, 14 boxes.',
      photos: [['boxes', 'after', 'Kitchen boxes']],
    },
  ],
];

function authorOf(demo: Demo, job: Job, by: Entry['by']): Promise<SignedIn> | undefined {
  const memberId = job.assignments[0]?.userIds.at(-1);
  const email = by === 'crew' ? demo.people.find(({ id }) => id === memberId)?.email : loginOf(by);
  return email ? demo.as(email) : undefined;
}

async function tell(demo: Demo, job: Job, story: Entry[]) {
  const params = { id: job.id };
  const lastAt = earlierOf(addMinutes(job.arrivalStart ?? nowInstant(), 25), addMinutes(nowInstant(), -10));
  for (const [index, { by, text, audience = 'crew', pinned, editedTo, photos = [] }] of story.entries()) {
    const author = await authorOf(demo, job, by);
    if (!author) continue;
    const createdAt = by === 'crew' ? lastAt : addMinutes(lastAt, -20 * 60 + 47 * index);
    const { id } = await author.call('createNote', { params, body: { audience, text, createdAt } });
    if (pinned) await author.call('pinNote', { params: { id }, body: { pinned } });
    if (editedTo)
      await author.call('updateNote', {
        params: { id },
        body: { text: editedTo, updatedAt: addMinutes(createdAt, 4) },
      });
    for (const [scene, tag, caption] of photos)
      await author.call(
        'uploadMedia',
        { params, body: { noteId: id, tag, caption, capturedAt: createdAt } },
        await picture(scene),
      );
  }
}

/** Notes and photos on the moves of yesterday, today and tomorrow. Each day's first move gets the first story. */
export async function addNotes(demo: Demo): Promise<void> {
  const today = toWallClock(nowInstant(), demo.owner.company.timezone).date;
  for (const offset of [-1, 0, 1]) {
    const moves = demo.jobs.filter(({ days: [first] }) => first && daysBetween(today, first.date) === offset);
    const stories = STORIES.map((story) => story.filter(({ by }) => by !== 'crew' || offset <= 0));
    await Promise.all(moves.map((job, index) => tell(demo, job, stories[index] ?? [])));
  }
}
