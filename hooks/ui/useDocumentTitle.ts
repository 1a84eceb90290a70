/** A phone has no document. useDocumentTitle.web.ts names the browser tab. */
export const useDocumentTitle: (title: string) => void = () => {};
