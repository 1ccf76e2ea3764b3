import { useMemo } from 'react';
import type { PathStep } from '../../contract/api/guidance';
import { orderedSteps, type StepEdit } from '../../contract/rules/path';
import { editPath } from '../services/guidance';
import { useAccount, useRecords } from './useAccount';
import { showFailure } from './useAction';

export function usePath(): [path: PathStep[], edit: (edits: StepEdit[]) => void] {
  const account = useAccount();
  const steps = useRecords('pathSteps');
  const path = useMemo(() => orderedSteps(Object.values(steps)), [steps]);
  return [path, edits => void editPath(account, edits).catch(showFailure)];
}
