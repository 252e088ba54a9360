import { randomUUID } from 'node:crypto';
import { urlOf } from '@walkboard/domain/api/route';
import { routes } from '@walkboard/domain/api/routes';
import { nowInstant } from '@walkboard/domain/time';
import { fileLink } from '@walkboard/server/media/fileLinks';
import { formOf } from '../../../dev/apiClient';
import { unzip } from '../../support/mediaFiles';
import { assign, at, bookMove, day } from '../../support/moves';
import { newEmail } from '../../support/testServer';
import { FILES, SETTINGS } from './world';

const on = ({ id }, body) => ({ params: { id }, body });
const onJob = (body) => (world) => on(world.job, body);
const body = (fields) => () => ({ body: fields });
const hours = (date) => ({ start: at(date, '08:00'), end: at(date, '18:00') });
const secret = SETTINGS.SMS_CALLBACK_SECRET;

/** A link such as the caller would hold, had they once had the right to the file. */
function linked(name, { server }, caller, params) {
  const claims = caller.token && JSON.parse(Buffer.from(caller.token.split('.')[1], 'base64url'));
  const maker = { actor: { signInId: claims?.sid ?? randomUUID() }, services: server.services };
  return { params, query: { link: new URL(fileLink(maker, routes[name], params)).searchParams.get('link') } };
}

/** A crew note, file or extra of the caller's own, or the owner's if they can make none. */
async function own(name, { job, add }, caller, fields, file) {
  const input = on(job, { audience: 'crew', ...fields });
  const { status, body: made } = await caller.attempt(name, input, file);
  return status === 201 ? made : add(name, job, input.body, file);
}

async function extraOf(world, author) {
  const { id } = await own('addExtra', world, author, { label: 'Tape', unitCents: 0 });
  return { params: { id: world.job.id, lineId: id } };
}

async function newcomer({ add }) {
  return (await add('createUser', null, { name: 'New', role: 'helper', email: newEmail('new') })).email;
}

async function chat({ add, job }, fields) {
  return { params: { token: (await add('createChatLink', job, {})).url.split('/').at(-1) }, body: fields };
}

/**
 * Valid input for each route that needs any, from the world and the caller. A route that uses its record up
 * makes a new one. After a colon, a name tells a further case of the same route.
 */
const INPUTS = {
  requestCode: async (w) => ({ body: { email: await newcomer(w) } }),
  async verifyCode(w) {
    const email = await newcomer(w);
    await w.server.guest.call('requestCode', { body: { email } });
    return { body: { email, code: w.server.mail.codeFor(email) } };
  },
  signOut: async (w, { user }) => ({ token: (await w.server.signIn(user?.email).catch(() => ({}))).token }),
  updateMe: body({ language: 'en' }),
  updateCompany: body({ name: 'Atlas Movers' }),

  getUser: (w) => on(w.colleague),
  createUser: body({ name: 'Nina', role: 'foreman' }),
  'createUser:office': body({ name: 'Nina', role: 'dispatcher' }),
  updateUser: (w) => on(w.colleague, { name: 'Colin' }),
  'updateUser:permissions': async (w) => on(await w.company.hire('driver'), { permissions: ['jobs.run'] }),
  'updateUser:promotion': async (w) => on(await w.company.hire('driver'), { role: 'manager' }),
  'updateUser:officeEmail': async (w) => on(await w.company.hire('dispatcher'), { email: newEmail('moved') }),
  listUserUpcoming: (w) => on({ id: w.assignment.userIds[0] }),
  unlockUser: (w) => on(w.colleague),
  listDevices: (w) => on(w.colleague),
  'listDevices:own': (w, caller) => on(caller.user ?? w.colleague),
  async signOutDevice(w) {
    const person = await w.company.hire('helper');
    return { params: { id: person.id, deviceId: (await w.add('listDevices', person)).items[0].id } };
  },
  signOutEverywhere: async (w) => on(await w.company.hire('helper')),
  'signOutEverywhere:office': async (w) => on(await w.company.hire('dispatcher')),

  createTruck: body({ name: 'Truck 2' }),
  updateTruck: (w) => on(w.truck, { capacityCuFt: 900 }),
  listTruckUpcoming: (w) => on(w.truck),
  createCatalogItem: body({ name: 'Sofa' }),
  updateCatalogItem: (w) => on(w.catalogItem, { volumeCuFt: 60 }),
  createTemplate: body({ name: 'Hello', body: 'Hello, {customer}.' }),
  updateTemplate: (w) => on(w.template, { name: 'Price' }),
  deleteTemplate: async (w) => on(await w.add('createTemplate', null, { name: 'Old', body: 'Old' })),
  updateContractText: body({ body: '{customer} pays {total}.' }),

  getCustomer: (w) => on(w.customer),
  createCustomer: body({ name: 'Noor' }),
  updateCustomer: (w) => on(w.customer, { name: w.customer.name }),
  createJob: (w) => ({ body: { customerId: w.customer.id, addresses: [{ kind: 'stop', line: 'Depot' }] } }),
  updateJob: (w) => on(w.job, { moversCount: 3, addresses: [w.address] }),
  createInventoryItem: (w) => on(w.job, { catalogItemId: w.catalogItem.id, room: randomUUID() }),
  updateInventoryItem: (w) => on(w.item, { qty: 2 }),
  removeInventoryItem: async (w) =>
    on(await w.owner.call('createInventoryItem', INPUTS.createInventoryItem(w))),
  countInventory: (w) => on(w.job, { counts: [{ room: 'Attic', catalogItemId: w.catalogItem.id, qty: 2 }] }),

  createDay: (w) => on(w.job, { date: day(30) }),
  updateDay: (w) => on(w.day, { stage: 'packing' }),
  'updateDay:price': (w) => on(w.signedJob.days[0], { priceCents: 100 }),
  deleteDay: async (w) => on(await w.add('createDay', w.signedJob, { date: day(31) }), {}),
  moveBlock: (w) => on(w.day, { assignmentId: w.assignment.id, truckId: w.truck.id }),
  previewReschedule: (w) => ({ query: { jobId: w.job.id, date: day(2) } }),
  rescheduleJob: (w) => on(w.job, { date: w.day.date }),
  createAssignment: (w) => ({ body: { jobDayId: w.day.id, userIds: [] } }),
  updateAssignment: (w) => on(w.assignment, { truckId: w.truck.id }),
  deleteAssignment: async (w) => on(await assign(w.owner, w.signedJob, [])),
  async saveDayAssignments(w) {
    const assignments = [{ truckId: w.truck.id, userIds: [w.colleague.id] }];
    return on((await bookMove(w.owner, { date: day(3) })).days[0], { assignments, force: true });
  },
  getAvailability: (w) => ({ query: hours(w.day.date) }),
  getCalendar: (w) => ({ query: { from: w.day.date } }),
  listClashes: (w) => ({ query: { jobId: w.job.id } }),
  getAbsence: (w) => on(w.absence),
  createAbsence: (w) => ({ body: { userId: w.colleague.id, ...hours(day(21)) } }),
  updateAbsence: (w) => on(w.absence, { reason: 'sick' }),
  deleteAbsence: async (w) => on(await w.owner.call('createAbsence', INPUTS.createAbsence(w))),
  markTold: (w) => on(w.job, { userId: w.assignment.userIds[0] }),
  async answerNotice({ server, job, assignment }) {
    const notices = server.db.selectFrom('crew_changes').select('id').where('jobId', '=', job.id);
    return on(await notices.where('userId', '=', assignment.userIds[0]).executeTakeFirstOrThrow());
  },

  createNote: onJob({ audience: 'crew', text: 'Gate code 12' }),
  'createNote:office': onJob({ audience: 'office', text: 'Call first' }),
  updateNote: async (w, caller) => on(await own('createNote', w, caller, { text: 'Old' }), { text: 'New' }),
  'updateNote:owners': (w) => on(w.note, { text: 'Crewword piano, edited' }),
  removeNote: async (w) => on(await own('createNote', w, w.owner, { text: 'Old' })),
  'removeNote:office': (w) => on(w.officeNote),
  restoreNote: (w) => on(w.note),
  pinNote: (w) => on(w.note, { pinned: true }),
  'listNotes:office': (w) => ({ ...on(w.job), query: { audience: 'office' } }),
  listNoteVersions: (w) => on(w.note),
  'listNoteVersions:office': (w) => on(w.officeNote),
  searchNotes: () => ({ query: { q: 'piano' } }),
  uploadMedia: (w) => ({ ...on(w.job, { audience: 'crew' }), file: FILES.photo }),
  'uploadMedia:office': (w) => ({ ...on(w.job, { audience: 'office' }), file: FILES.photo }),
  updateMedia: (w) => on(w.media, { tag: 'damage' }),
  removeMedia: async (w) => on(await own('uploadMedia', w, w.owner, {}, FILES.photo)),
  'removeMedia:own': async (w, caller) => on(await own('uploadMedia', w, caller, {}, FILES.photo)),
  restoreMedia: (w) => on(w.media),
  getMediaFile: (w, caller) => linked('getMediaFile', w, caller, { id: w.media.id }),
  'getMediaFile:office': (w, caller) => linked('getMediaFile', w, caller, { id: w.officeMedia.id }),
  getMediaThumbnail: (w, caller) => linked('getMediaThumbnail', w, caller, { id: w.media.id }),
  'getMediaThumbnail:office': (w, caller) => linked('getMediaThumbnail', w, caller, { id: w.officeMedia.id }),
  'createRecordLink:office': onJob({ includeOffice: true }),
  getJobRecord: (w, caller) => linked('getJobRecord', w, caller, { id: w.job.id, reach: 'crew' }),
  'getJobRecord:office': (w, caller) => linked('getJobRecord', w, caller, { id: w.job.id, reach: 'all' }),

  updateEstimate: onJob({ taxRateBps: 1000 }),
  createEstimateLine: onJob({ label: 'Blankets', unitCents: 0 }),
  updateEstimateLine: (w) => on(w.line, { label: 'Three movers' }),
  removeEstimateLine: async (w) => on(await w.owner.call('createEstimateLine', INPUTS.createEstimateLine(w))),
  createPayment: (w) => on(w.signedJob, { amountCents: 100, force: true }),
  voidPayment: async (w) =>
    on(await w.owner.call('createPayment', INPUTS.createPayment(w)), { reason: 'Typed twice' }),

  tapClock: onJob({ action: 'start' }),
  stopClockOf: (w) => ({ params: { id: w.job.id, userId: w.assignment.userIds[0] } }),
  addExtra: onJob({ label: 'Tape', unitCents: 0 }),
  removeExtra: extraOf,
  'removeExtra:owners': (w) => extraOf(w, w.owner),
  closeOut: (w) => on(w.signedJob),
  signContract: (w) => ({ ...on(w.signedJob, { signerName: 'Carla Customer' }), file: FILES.signature }),
  getSignatureFile: (w, caller) => linked('getSignatureFile', w, caller, { id: w.contract.id }),

  retryMessage: (w) => on(w.message),
  markRepliesRead: (w) => on(w.job, { upTo: nowInstant() }),
  setMessageMode: onJob({ messageMode: 'sms_chat' }),
  getChatPage: (w) => chat(w),
  listChatMessages: (w) => chat(w),
  sendChatMessage: (w) => chat(w, { body: 'Threadword' }),
  takeSmsReceipt: (w) => ({ query: { secret, id: w.message.id, round: 0, status: '1' } }),
  'takeSmsReceipt:secretless': (w) => ({ query: { id: w.message.id, round: 0, status: '1' } }),
  takeIncomingSms: (w) => ({
    query: { secret, from: w.customer.phone, to: w.smsNumber, text: 'Threadword' },
  }),
  'takeIncomingSms:secretless': (w) => ({ query: { from: w.customer.phone, to: w.smsNumber } }),
};

export const routeOf = (name) => routes[name.split(':')[0]];

/** A route that is not listed needs no input, or only the job. */
export async function validInput(name, world, caller) {
  const plain = routeOf(name).path.startsWith('/jobs/:id') ? on(world.job) : {};
  return (await INPUTS[name]?.(world, caller)) ?? plain;
}

let asked = 0;

/** The answer, with all that can be read in it as `text`. `raw` is sent in place of the input's body. */
export async function ask(server, caller, name, { token = caller.token, file, raw, ...input }) {
  const route = routeOf(name);
  const json = { type: 'application/json', content: JSON.stringify(input.body) };
  const { type, content } = raw ?? (file ? { content: formOf(input.body, file) } : json);
  const response = await fetch(server.url + urlOf(route, input), {
    method: route.method,
    headers: {
      // Spread over addresses, so that no rate limit answers in a route's place.
      'x-forwarded-for': `192.0.2.${asked++ % 250}`,
      ...(token && { authorization: `Bearer ${token}` }),
      ...(type && { 'content-type': type }),
    },
    body: content,
  });
  const bytes = Buffer.from(await response.arrayBuffer());
  const isZip = response.headers.get('content-type') === 'application/zip';
  return { status: response.status, text: String(isZip ? Object.entries(unzip(bytes)) : bytes) };
}
