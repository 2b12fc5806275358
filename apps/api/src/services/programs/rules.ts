import type { Program } from '@mohur/contract';
import { Refusal } from '../../support/refusal';

export function requireRunningAt(program: Pick<Program, 'branchIds'>, branchId: string) {
  if (!program.branchIds.includes(branchId)) throw new Refusal('program_not_at_branch');
}

export function requireActiveProgram(program: Pick<Program, 'status'>) {
  if (program.status !== 'active') throw new Refusal('program_not_active');
}
