import { DECISIONS_BY_STATE, type Decision, type ModerationCase } from '@lamppost/core';
import { Check, EyeOff, Undo2 } from 'lucide-react';
import { useRef, type MouseEvent, type ReactNode } from 'react';
import { useDecision } from '../../src/reports/queries';
import { EFFECT_OF_HIDING, wordsFor } from '../../src/reports/words';
import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';

const ICONS = { hide: EyeOff, restore: Undo2, dismiss: Check };

export function Decisions({ item }: { item: ModerationCase }): ReactNode {
  const { type } = item.target;
  const deciding = useDecision(item);
  const question = useRef<HTMLDialogElement>(null);
  const hide = wordsFor('hide', type).verb;

  function start(decision: Decision, { detail: clickCount }: MouseEvent): void {
    // By a double click's second half, the next case may have moved under the pointer.
    if (clickCount > 1) return;
    if (decision === 'hide') question.current?.showModal();
    else deciding.mutate(decision);
  }

  return (
    <div className="mt-auto grid auto-cols-fr grid-flow-col gap-3 pt-2">
      {DECISIONS_BY_STATE[item.state].map((decision) => (
        <Button
          key={decision}
          size="small"
          variant={decision === 'hide' && item.state === 'open' ? 'primary' : 'outline'}
          icon={ICONS[decision]}
          busy={deciding.isPending && deciding.variables === decision}
          disabled={deciding.isPending}
          onClick={(event) => start(decision, event)}
        >
          {wordsFor(decision, type).verb}
        </Button>
      ))}
      <Dialog ref={question} title={`${hide} this ${type}?`} message={EFFECT_OF_HIDING[type]}>
        <Button type="submit" variant="danger" onClick={() => deciding.mutate('hide')}>
          {hide}
        </Button>
      </Dialog>
    </div>
  );
}
