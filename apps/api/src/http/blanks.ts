import { errorCodes, type FastifyBodyParser, type FastifyInstance } from 'fastify';

const unlessEmpty =
  (parse: FastifyBodyParser<string>): FastifyBodyParser<string> =>
  (request, body, done) =>
    body === '' ? done(null) : parse(request, body, done);

const refuseBody: FastifyBodyParser<string> = (_request, _body, done) =>
  done(new errorCodes.FST_ERR_CTP_INVALID_MEDIA_TYPE());

/** Many clients name a content type though they send no body, and write an unset filter as `?status=`. */
export function treatBlanksAsAbsent(app: FastifyInstance) {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser('application/json', { parseAs: 'string' }, unlessEmpty(parseJson));
  app.addContentTypeParser('*', { parseAs: 'string' }, unlessEmpty(refuseBody));

  app.addHook('preValidation', (request, _reply, done) => {
    const given = Object.entries(request.query ?? {}).filter(([, value]) => value !== '');
    request.query = Object.fromEntries(given);
    done();
  });
}
