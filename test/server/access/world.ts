import { scrawl } from '../../../dev/demo/signature';
import { photo } from '../../support/mediaFiles';
import { assign, at, bookMove, day } from '../../support/moves';
import { giveSmsNumber } from '../../support/texting';

export const SETTINGS = {
  TRUST_PROXY: 'true',
  SMS_GATEWAY_URL: 'http://gateway.invalid',
  SMS_GATEWAY_USER: 'walkboard',
  SMS_GATEWAY_PASSWORD: 'unused',
  SMS_CALLBACK_SECRET: 'shared with the gateway',
};

export const FILES = { photo: await photo(), signature: await scrawl() };

/**
 * Gives a company one record of every kind, with `crew` on its two jobs. The figures and words are
 * unusual, so that they can be searched for.
 */
export async function furnish(server, company, crew) {
  const { owner } = company;
  const add = (route, parent, body, file) => owner.call(route, { params: { id: parent?.id }, body }, file);

  await add('updateCompany', null, { taxRateBps: 1000 });
  const customer = { name: 'Zenobia Quill', phone: '2125550177', email: 'zenobia@example.com' };
  const addresses = [{ kind: 'origin', line: '9 Larkspur Lane' }];
  const job = await bookMove(owner, { date: day(1), customer, addresses });
  const signedJob = await bookMove(owner, { date: day(2) });
  const truck = await add('createTruck', null, { name: 'Truck 1' });
  const assignment = await assign(owner, job, crew, { truckId: truck.id });
  await assign(owner, signedJob, crew);

  const line = await add('createEstimateLine', job, { label: 'Movers', unitCents: 731_917 });
  await add('updateDay', job.days[0], { priceCents: 417_293 });
  await add('createPayment', job, { amountCents: 286_451, note: 'Ledgerword' });
  const payment = await add('createPayment', job, { amountCents: 153_879 });
  await add('voidPayment', payment, { reason: 'Ledgerword' });

  const officeNote = await add('createNote', job, { audience: 'office', text: 'Officeword piano' });
  await add('updateNote', officeNote, { text: 'Officeword piano, edited' });
  const officeLabels = { noteId: officeNote.id, caption: 'Officeword' };
  const officeMedia = await add('uploadMedia', job, officeLabels, FILES.photo);
  const note = await add('createNote', job, { audience: 'crew', text: 'Crewword piano' });
  const media = await add('uploadMedia', job, { audience: 'crew', caption: 'Crewword' }, FILES.photo);

  const smsNumber = await giveSmsNumber(server, company);
  const socket = await owner.socket();
  socket.send({ type: 'message.send', jobId: job.id, body: 'Threadword', channel: 'sms' });
  const { message } = await socket.heard({ type: 'message.new' });
  socket.close();

  const catalogItem = await add('createCatalogItem', null, { name: 'Piano' });
  const colleague = await company.hire('helper', { phone: '+12125550188' });
  const away = { start: at(day(20), '08:00'), end: at(day(20), '18:00') };
  return {
    ...{ server, company, owner, add, colleague, smsNumber, job, signedJob, truck, assignment, line },
    ...{ payment, officeNote, officeMedia, note, media, message, catalogItem },
    customer: job.customer,
    address: job.addresses[0],
    day: job.days[0],
    item: await add('createInventoryItem', job, { catalogItemId: catalogItem.id }),
    absence: await add('createAbsence', null, { userId: colleague.id, ...away }),
    template: await add('createTemplate', null, { name: 'Quote', body: 'It comes to {total}.' }),
    contract: await add('signContract', signedJob, { signerName: 'Carla Customer' }, FILES.signature),
  };
}
