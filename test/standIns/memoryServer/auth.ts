import { DONE } from '@walkboard/domain/api/fields';
import { refusal, type MemoryHandlers } from './records';

const part = (claims) => Buffer.from(JSON.stringify(claims)).toString('base64url');
export const tokenOf = ({ id }) => `${part({ alg: 'none' })}.${part({ sub: id, exp: 2 ** 32 })}.`;

export const handlers: MemoryHandlers = {
  requestCode({ data, body }) {
    const user = data.users.find(({ email }) => email === body.email);
    if (!user) throw refusal(404, 'unknown_email', 'No account for this email');
    data.codes.push({ user, code: String(100_000 + data.codes.length) });
    return { channel: 'email' };
  },
  verifyCode({ data, body }) {
    const { user } = data.codes.find(({ code }) => code === body.code) ?? {};
    if (!user) throw refusal(401, 'wrong_code', 'Wrong code.');
    return { token: tokenOf(user), user, company: data.company };
  },
  signOut: () => DONE,
  createSocketToken: ({ actor }) => ({ token: tokenOf(actor) }),
  getMe: ({ data, actor }) => ({ user: actor, company: data.company }),
  updateMe: ({ data, actor, body }) => ({ user: Object.assign(actor, body), company: data.company }),
};
