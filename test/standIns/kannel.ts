import { once } from 'node:events';
import { createServer } from 'node:http';

/** Kannel's sendsms interface. As the real one, it accepts text that its coding cannot carry, and garbles it. */
export async function kannelStandIn() {
  const kannel = { accepted: [], calls: 0, status: 202 };
  const http = createServer((request, response) => {
    const url = new URL(request.url, 'http://kannel');
    const query = Object.fromEntries(url.searchParams);
    const status = url.pathname === '/cgi-bin/sendsms' && query.password === 'gate' ? kannel.status : 403;
    kannel.calls++;
    if (status === 202) {
      const text = query.coding === '2' ? query.text : query.text.replace(/[^ -~ñé]/gu, '?');
      const report = (code) =>
        fetch(query['dlr-url'].replace(/%[%d]/g, (escape) => (escape === '%d' ? code : '%')));
      kannel.accepted.push({ ...query, text, report });
    }
    response.writeHead(status).end();
  }).listen(0, '127.0.0.1');
  await once(http, 'listening');
  return Object.assign(kannel, { url: `http://127.0.0.1:${http.address().port}`, close: () => http.close() });
}
