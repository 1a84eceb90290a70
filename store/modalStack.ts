/**
 * The open iOS modals. If a modal unmounts while another is presented above it, UIKit dismisses
 * only the upper one, and the lower one stays on screen and blocks every touch. Await one of these
 * functions before unmounting both. They resolve at once on other platforms.
 */
type DismissModal = () => Promise<void>;

// A Set keeps insertion order, so the topmost modal is last.
const openModals = new Set<DismissModal>();

/** Returns a function that unregisters the modal. */
export function registerModal(dismissModal: DismissModal): () => void {
  openModals.add(dismissModal);
  return () => openModals.delete(dismissModal);
}

export async function dismissTopModal(): Promise<void> {
  await [...openModals].at(-1)?.();
}

/** Dismisses every modal except the lowest, from the top down. */
export async function dismissNestedModals(): Promise<void> {
  for (const dismissModal of [...openModals].slice(1).reverse()) await dismissModal();
}
