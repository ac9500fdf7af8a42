const HANDOVER_MS = 1500;

const REFUSAL =
  'Lamppost is already open in another tab, and its run journal can be open only once. Close that tab and this one takes over. To be two runners at once, use a second browser profile.';

/** Resolves once no other tab runs the preview, and says why for as long as one does. */
export function becomeOnlyTab(): Promise<void> {
  const notice = Object.assign(document.createElement('p'), {
    className: 'refusal',
    textContent: REFUSAL,
  });
  // After a reload, the page before this one takes a moment to let go.
  const timer = setTimeout(() => document.getElementById('root')?.append(notice), HANDOVER_MS);

  return new Promise((resolve) => {
    void navigator.locks.request('preview', () => {
      clearTimeout(timer);
      notice.remove();
      resolve();
      return new Promise<never>(() => undefined);
    });
  });
}
