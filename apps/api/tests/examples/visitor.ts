import { password } from '../support';
import { freshEmail, image, invitationCode, refreshToken, resetCode, staffEmail } from './records';

const imageParams = { id: (cafe) => image(cafe).split('/').at(-1) };
const codeParams = { code: 'ABCDEFGHJKMNPQR' };

export const visitorExamples = {
  'GET /health': {},
  'GET /openapi.json': {},
  'GET /images/:id': { params: imageParams },
  'GET /images/:id/thumbnail': { params: imageParams },
  'GET /invite/:code': { params: codeParams },
  'GET /reset-password/:code': { params: codeParams },
  'POST /auth/login': { body: { email: staffEmail, password } },
  'POST /auth/refresh': { body: { refreshToken } },
  'POST /auth/logout': { body: { refreshToken } },
  'POST /auth/accept-invite': { body: { code: invitationCode, displayName: 'Nigar', password } },
  'POST /auth/forgot-password': { body: { email: freshEmail } },
  'POST /auth/reset-password': { body: { code: resetCode, password } },
};
