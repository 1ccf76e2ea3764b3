import { useMemo } from 'react';
import type { PathStep } from '../../contract/api/guidance';
import { orderedSteps, type StepEdit } from '../../contract/rules/path';
import { editPath } from '../services/guidance';
import { useAccount, useRecords } from './useAccount';

export function usePath(): [path: PathStep[], edit: (edits: StepEdit[]) => Promise<void>] {
  const account = useAccount();
  const steps = useRecords('pathSteps');
  const path = useMemo(() => orderedSteps(Object.values(steps)), [steps]);
  return [path, edits => editPath(account, edits)];
}
