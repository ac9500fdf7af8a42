import {
  ApiError,
  moderationApi,
  newReportSchema,
  parseOrRefuse,
  type TargetRef,
} from '@lamppost/core';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useState } from 'react';
import { useLeaveGuard } from '@/src/hooks/useLeaveGuard';
import { useServices } from '@/src/hooks/useServices';
import { OTHER_REASON } from './reasons';

export interface ReportFormState {
  choice: string | null;
  choose: (reason: string) => void;
  /** The runner's own words, for "Something else". */
  typed: string;
  setTyped: (text: string) => void;
  sending: UseMutationResult<void, Error, void>;
}

export function useReportForm(target: TargetRef): ReportFormState {
  const { api } = useServices();
  const [choice, setChoice] = useState<string | null>(null);
  const [typed, setTyped] = useState('');

  const sending = useMutation({
    async mutationFn() {
      if (choice === null) throw new ApiError('invalid', 'Choose a reason first.');
      const reason = choice === OTHER_REASON ? typed : choice;
      const body = parseOrRefuse(newReportSchema, { ...target, reason });
      await api.call(moderationApi.report, { body });
    },
  });

  useLeaveGuard(typed.trim() !== '' && !sending.isSuccess, 'Discard your report?');

  function choose(reason: string): void {
    setChoice(reason);
    if (sending.isError) sending.reset();
  }

  return { choice, choose, typed, setTyped, sending };
}
