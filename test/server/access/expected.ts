// Who may call what, written out from docs/roles.md. Nothing here may come from the permission code.

const list = (names) => names.trim().split(/\s+/);

const OWNER = list('owner');
const MODERATORS = list('owner manager managerNoFinance');
const OFFICE = list('owner manager managerNoFinance dispatcher adminDispatcher cashierDispatcher');
const EDITORS = list('owner manager managerNoFinance dispatcher adminDispatcher');
const OFFICE_NOTES = list('owner manager managerNoFinance dispatcher cashierDispatcher');
const FINANCE = list('owner manager cashierDispatcher');
const MESSAGES = list('owner manager');
const ADMINS = list('owner manager managerNoFinance adminDispatcher');
const OFF_THE_JOB = list('foremanElsewhere foremanTakenOff');
const RUNNERS = [...list('owner manager foreman runningHelper'), ...OFF_THE_JOB];
const PRICES = [...FINANCE, ...RUNNERS];
const STAFF = [...OFFICE, ...RUNNERS, 'driver', 'helper'];
const NO_SIGN_IN = list('signedOut deactivatedManager');

/** About the caller's own company, so another company's owner may do it there. */
const inCompany = (allowed) => (caller) => {
  if (NO_SIGN_IN.includes(caller)) return 401;
  return caller === 'otherOwner' || allowed.includes(caller) ? 'ok' : 403;
};
const onRecord = (allowed) => (caller) => (caller === 'otherOwner' ? 404 : inCompany(allowed)(caller));
const onJob = (allowed) => (caller) =>
  OFF_THE_JOB.includes(caller) && allowed.includes(caller) ? 404 : onRecord(allowed)(caller);
const onlyFor = (person) => (caller) =>
  [person, ...NO_SIGN_IN].includes(caller) ? inCompany([person])(caller) : 404;

/** What the customer's own link opens. Whoever holds it reads the thread. */
export const CUSTOMER_SIDE = list('getChatPage listChatMessages sendChatMessage');

// prettier-ignore
const ROWS = [
  [() => 'ok',          `getHealth getOpenApi getMapPage requestCode verifyCode takeSmsReceipt takeIncomingSms
                         ${CUSTOMER_SIDE.join(' ')}`],
  [() => 403,           `takeSmsReceipt:secretless takeIncomingSms:secretless`],
  [inCompany(STAFF),    `getMe updateMe signOut createSocketToken getCompany listDevices:own listJobs getMyJobs
                         getMyClock getUnreadNotes`],
  [onJob(STAFF),        `getJob listInventory tapClock listTimeEntries listNotes listNotes:office createNote
                         updateNote listNoteVersions markNotesRead listMedia uploadMedia removeMedia:own
                         getMediaFile getMediaThumbnail`],
  [onlyFor('foreman'),  `answerNotice`],
  [inCompany(OFFICE),   `listCustomers listUsers listTrucks listCatalog getCalendar getAttention getAvailability
                         listAbsences listRunningClocks searchNotes getUnseenDamage`],
  [onRecord(OFFICE),    `getCustomer getUser getAbsence createAbsence updateAbsence deleteAbsence listClashes
                         createAssignment updateAssignment deleteAssignment saveDayAssignments moveBlock
                         previewReschedule rescheduleJob getUnanswered markTold pinNote createRecordLink
                         getJobRecord`],
  [inCompany(EDITORS),  `createCustomer`],
  [onRecord(EDITORS),   `updateCustomer createJob updateJob createDay updateDay deleteDay createInventoryItem
                         updateInventoryItem removeInventoryItem countInventory`],
  [onRecord(OFFICE_NOTES), `createRecordLink:office getJobRecord:office`],
  [onJob([...OFFICE_NOTES, ...OFF_THE_JOB]),
                        `createNote:office listNoteVersions:office uploadMedia:office getMediaFile:office
                         getMediaThumbnail:office`],
  [onRecord(MODERATORS), `removeNote restoreNote restoreMedia`],
  [onJob([...MODERATORS, ...OFF_THE_JOB]), `updateMedia removeMedia`],
  [onJob([...OWNER, ...OFF_THE_JOB]), `updateNote:owners removeExtra:owners`],
  [onRecord([]),        `removeNote:office`],
  [inCompany(FINANCE),  `getSummary listReceived listOwed`],
  [onRecord(FINANCE),   `getEstimate updateEstimate createEstimateLine updateEstimateLine removeEstimateLine
                         listPayments createPayment voidPayment`],
  [onRecord(list('owner manager')), `updateDay:price`],
  [onJob(PRICES),       `getContract getSignatureFile getCloseOut`],
  [onJob(RUNNERS),      `signContract addExtra removeExtra stopClockOf closeOut`],
  [inCompany(MESSAGES), `listUnreadReplies`],
  [onRecord(MESSAGES),  `listMessages retryMessage markRepliesRead getThread setMessageMode createChatLink
                         revokeChatLink`],
  [inCompany(ADMINS),   `createUser createTruck createCatalogItem loadStarterCatalog listTemplates createTemplate
                         getContractText updateContractText listActivity getCompanyChoices getCompanySetup`],
  [onRecord(ADMINS),    `updateUser listUserUpcoming unlockUser listDevices signOutDevice signOutEverywhere
                         updateTruck listTruckUpcoming updateCatalogItem updateTemplate deleteTemplate`],
  [inCompany(OWNER),    `updateCompany createUser:office`],
  [onRecord(OWNER),     `updateUser:permissions updateUser:promotion updateUser:officeEmail
                         signOutEverywhere:office`],
];

/** Each case's name, with a function from a caller to 'ok' or the status of their refusal. */
export const EXPECTED = ROWS.flatMap(([answer, names]) => list(names).map((name) => [name, answer]));

/** Whole numbers of cents, and the same as they are printed. */
const figures = (...amounts) =>
  new RegExp(
    `\\b(${amounts.flatMap((cents) => [cents, (cents / 100).toLocaleString('en-US')]).join('|')})\\b`,
  );
const onTheJob = (people) => people.filter((person) => !OFF_THE_JOB.includes(person));

/** What `furnish` planted, and the only people whom it may ever reach. */
export const SECRETS = {
  'a money field': [/(Cents|RateBps)":[^{]/, [...PRICES, 'otherOwner']],
  'a finance field': [/"(paid|due|owed|received|price)Cents":[^{]/, [...FINANCE, 'otherOwner']],
  'a price': [figures(731_917, 73_192, 805_109), onTheJob(PRICES)],
  'a day price': [figures(417_293), FINANCE],
  'a paid figure': [figures(286_451, 153_879), FINANCE],
  'the due figure': [figures(518_658), FINANCE],
  "a payment's note": [/Ledgerword/, FINANCE],
  'office text': [/Officeword/, OFFICE_NOTES],
  'the thread': [/Threadword/, MESSAGES],
  "the customer's email": [/zenobia@/, OFFICE],
  "the customer's phone": [/212\D{0,2}555\D?0177/, onTheJob([...OFFICE, ...RUNNERS])],
  "a colleague's phone": [/2125550188/, OFFICE],
  'the job': [/Zenobia|Larkspur|Crewword/, onTheJob(STAFF)],
};
