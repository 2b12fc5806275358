import { managerExamples } from './manager';
import { ownerExamples } from './owner';
import { platformExamples } from './platform';
import { staffExamples } from './staff';
import { visitorExamples } from './visitor';

export { createFurnishedCafe, furnishOtherBranch } from './records';
export * from './requests';

/** `otherBody` is a second example, for fields that can't be sent together. */
function calledBy(callers, table) {
  return Object.entries(table).flatMap(([route, { otherBody, ...example }]) => {
    const first = { ...example, route, callers };
    return otherBody ? [first, { ...first, body: otherBody }] : [first];
  });
}

/** A valid request for every route, with all who may make it, the least trusted first. */
export const examples = [
  ...calledBy(['visitor'], visitorExamples),
  ...calledBy(['staff', 'manager', 'owner'], staffExamples),
  ...calledBy(['manager', 'owner'], managerExamples),
  ...calledBy(['owner'], ownerExamples),
  ...calledBy(['platform'], platformExamples),
];

export const examplesFor = (caller) => examples.filter(({ callers }) => callers.includes(caller));
