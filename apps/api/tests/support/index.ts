export * from '../../../../dev/testing/fixtures';
export * from './server';

export const times = (count, request) =>
  Promise.all(Array.from({ length: count }, (_, index) => request(index)));

export const countStatus = (responses, status) =>
  responses.filter((response) => response.status === status).length;
