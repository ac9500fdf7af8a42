import { X } from 'lucide-react';
import type { ReactNode } from 'react';
import { hideToast, useShownToast } from '../../src/toast';

export function ToastHost(): ReactNode {
  const toast = useShownToast();
  return (
    <div
      aria-live="polite"
      className="pointer-events-none fixed inset-x-5 bottom-6 flex justify-center"
    >
      {toast && (
        <div
          role={toast.isError ? 'alert' : 'status'}
          className={`pointer-events-auto flex max-w-xl items-center gap-1 rounded-control pl-5 font-bold shadow-lg ${toast.isError ? 'bg-danger text-on-danger' : 'bg-text text-background'}`}
        >
          <p className="py-3">{toast.text}</p>
          <button
            type="button"
            aria-label="Close"
            onClick={hideToast}
            className="grid size-12 shrink-0 cursor-pointer place-items-center"
          >
            <X size={18} />
          </button>
        </div>
      )}
    </div>
  );
}
