import { dropDatabase } from '../../../../dev/databases';
import { createScratchDatabase } from '../../../../dev/testing/test-server';

export default async function createTemplate(project) {
  const template = await createScratchDatabase();
  project.provide('template', template);
  return () => dropDatabase(template);
}
