let lastNumber = 100;

/** Gives a company a number to text from, as the operator does. */
export async function giveSmsNumber(server, company) {
  const smsNumber = `+17185550${++lastNumber}`;
  await server.db.updateTable('companies').set({ smsNumber }).where('id', '=', company.id).execute();
  return smsNumber;
}
