import { useId, type ReactNode, type Ref } from 'react';
import { Button } from './Button';

interface DialogProps {
  /** Its `showModal()` opens the dialog. */
  ref: Ref<HTMLDialogElement>;
  title: string;
  message: string;
  /** What has to be filled in first. */
  fields?: ReactNode;
  /** The way ahead, beside Cancel. A submit button also closes the dialog. */
  children: ReactNode;
}

export function Dialog({ ref, title, message, fields, children }: DialogProps): ReactNode {
  const titleId = useId();
  return (
    <dialog
      ref={ref}
      aria-labelledby={titleId}
      className="card m-auto w-sm p-6 text-base text-text backdrop:bg-[#000a]"
    >
      <h2 id={titleId} className="heading text-2xl">
        {title}
      </h2>
      <p className="mt-3 text-muted">{message}</p>
      {fields && <div className="mt-5">{fields}</div>}
      <form method="dialog" className="mt-6 grid grid-cols-2 gap-3">
        <Button type="submit" variant="outline">
          Cancel
        </Button>
        {children}
      </form>
    </dialog>
  );
}
