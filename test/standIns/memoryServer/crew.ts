import { clockAfter, deriveEntries, minutesByStage } from '@walkboard/domain/clock';
import { DEFAULT_CONTRACT, fillContract } from '@walkboard/domain/contract';
import { lineAmount, totalsOf } from '@walkboard/domain/money';
import { nowInstant } from '@walkboard/domain/time';
import { found, page, type MemoryHandlers } from './records';

const tapsOf = (data, user) => data.taps.filter(({ userId }) => userId === user.id);
const ofJob = (records, id) => records.filter(({ jobId }) => jobId === id);
const isOpen = ({ end }) => end === null;

const allEntries = (data) =>
  data.users.flatMap((user) =>
    deriveEntries(tapsOf(data, user)).map((entry) => ({ ...entry, userId: user.id, userName: user.name })),
  );

const contractText = (data) =>
  data.add('contractTexts', { id: data.company.id, body: DEFAULT_CONTRACT.en, language: 'en' });

function pricesOf(data, jobId) {
  const lines = ofJob(data.estimateLines, jobId);
  const { taxRateBps } = data.company;
  return { lines, taxRateBps, ...totalsOf(lines, taxRateBps) };
}

const addTap = (data, tap) => data.add('taps', { at: nowInstant(), late: false, ...tap });

export const handlers: MemoryHandlers = {
  tapClock: ({ data, actor, params, body }) => addTap(data, { ...body, jobId: params.id, userId: actor.id }),
  stopClockOf({ data, params, body }) {
    addTap(data, { ...body, action: 'stop', jobId: params.id, userId: params.userId });
    return { ok: true };
  },
  getMyClock({ data, actor }) {
    const taps = tapsOf(data, actor);
    const clock = taps.reduce(clockAfter, null);
    return {
      clock,
      lastTapAt: taps.at(-1)?.at ?? null,
      jobNumber: clock && found(data.jobs, clock.jobId).number,
    };
  },
  listTimeEntries: ({ data, params }) => page(ofJob(allEntries(data), params.id)),
  listRunningClocks: ({ data }) => page(allEntries(data).filter(isOpen)),

  getContractText: ({ data }) => contractText(data),
  updateContractText: ({ data, body }) => Object.assign(contractText(data), body),
  getContract({ data, params }) {
    const [first, ...others] = ofJob(data.contracts, params.id);
    if (first) return { ...first, others };
    const template = contractText(data);
    const bodyText = fillContract(
      template,
      data.company,
      found(data.jobs, params.id),
      pricesOf(data, params.id),
    );
    return {
      id: null,
      jobId: params.id,
      template,
      bodyText,
      signerName: null,
      signatureUrl: null,
      signedAt: null,
      late: false,
    };
  },
  signContract: ({ data, params, body, file }) =>
    data.add('contracts', {
      ...body,
      jobId: params.id,
      signatureUrl: `https://walkboard.test/${file}`,
      late: false,
    }),

  addExtra: ({ data, actor, params, body }) =>
    data.add('estimateLines', {
      ...body,
      jobId: params.id,
      kind: 'extra',
      createdBy: actor.id,
      amountCents: lineAmount(body),
      late: false,
    }),
  removeExtra({ data, params }) {
    data.estimateLines.splice(data.estimateLines.indexOf(found(data.estimateLines, params.lineId)), 1);
    return { ok: true };
  },
  getCloseOut({ data, actor, params }) {
    const prices = pricesOf(data, params.id);
    const entries = ofJob(allEntries(data), params.id);
    return {
      ...prices,
      extras: prices.lines
        .filter(({ kind }) => kind === 'extra')
        .map((line) => ({ ...line, mine: line.createdBy === actor.id })),
      stages: minutesByStage(entries, nowInstant()),
      runningClocks: entries.filter(isOpen),
      contractSigned: ofJob(data.contracts, params.id).length > 0,
    };
  },
  closeOut: ({ data, params }) =>
    Object.assign(found(data.jobs, params.id), { status: 'completed', closedAt: nowInstant() }),
};
