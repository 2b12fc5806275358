import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { expect, it, onTestFinished } from 'vitest';
import { createHostedModel } from '../../src/analyser/hosted-model';
import { addResponses, createCafe, createForm, server } from '../support';

const tooDear = { key: 'price', sentiment: 'neg' };
const labelEach = (opinions) => (comments) =>
  JSON.stringify({ comments: comments.map(({ id }) => ({ id, opinions })) });

/** Points the server at a stand-in for an OpenAI-compatible model, and returns the requests that it gets. */
async function startModel({
  label = labelEach([tooDear]),
  summary = '5 guests find it dear.',
  status = 200,
  hangs = false,
  mostComments = 40,
} = {}) {
  const requests = [];
  const standIn = createServer(async (request, response) => {
    const body = await json(request);
    requests.push({ path: request.url, authorization: request.headers.authorization, model: body.model });
    if (hangs) return;
    const input = JSON.parse(body.messages.at(-1).content);
    const content = Array.isArray(input) ? label(input) : JSON.stringify({ summary });
    response.writeHead(status).end(JSON.stringify({ choices: [{ message: { content } }] }));
  });
  await once(standIn.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => standIn.close().closeAllConnections());

  const url = `http://127.0.0.1:${standIn.address().port}/v1`;
  const model = createHostedModel({ url, name: 'small-model', key: 'model-key', mostComments });
  server.context.feedbackModel = hangs ? { ...model, timeLimit: 100 } : model;
  server.context.logger.level = 'error';
  return requests;
}

async function analyse(responseCount = 5) {
  const cafe = await createCafe();
  const form = await createForm(cafe);
  await addResponses(cafe, form, Array(responseCount).fill({ rating: 3, comment: 'My wallet wept' }));
  return cafe.owner.post(`/forms/${form.id}/analyse`, { periodDays: 30 });
}

it("uses the model's labels and summary, and names it", async () => {
  await startModel();

  expect((await analyse()).body).toMatchObject({
    summary: '5 guests find it dear.',
    themes: [{ ...tooDear, count: 5 }],
    labelledBy: 'model',
    summarisedBy: 'model',
    modelName: 'small-model',
  });
});

it('asks for chat completions with the name and key that it was given', async () => {
  const requests = await startModel();

  await analyse();

  expect(requests[0]).toEqual({
    path: '/v1/chat/completions',
    authorization: 'Bearer model-key',
    model: 'small-model',
  });
});

it('counts a comment once when the model repeats a label', async () => {
  await startModel({ label: labelEach([tooDear, tooDear]) });

  expect((await analyse()).body.themes).toMatchObject([{ count: 5 }]);
});

it('says how many comments were read when there are more than the model takes', async () => {
  await startModel({ mostComments: 22 });

  expect((await analyse(23)).body).toMatchObject({
    commentCount: 23,
    readCount: 22,
    themes: [{ count: 22 }],
  });
});

it('replaces a summary that quotes a number which nobody counted', async () => {
  await startModel({ summary: '87% of guests find it dear.' });

  expect((await analyse()).body).toMatchObject({
    summary: expect.stringContaining('Fix first: price (5 comments).'),
    labelledBy: 'model',
    summarisedBy: 'built_in',
  });
});

it.each([
  ['answers in prose', { label: () => 'Certainly! Here are the labels.' }],
  ['invents a theme', { label: labelEach([{ key: 'weather', sentiment: 'neg' }]) }],
  ['leaves a comment out', { label: (comments) => labelEach([tooDear])(comments.slice(1)) }],
  ['writes an empty summary', { summary: ' ' }],
  ['is down', { status: 503 }],
  ['takes too long', { hangs: true }],
])('gives a clear error when the model %s', async (_fault, behaviour) => {
  await startModel(behaviour);

  expect(await analyse()).toMatchObject({ status: 424, body: { code: 'model_failed' } });
});
