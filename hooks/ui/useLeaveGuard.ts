/** A phone has no Back or reload outside the app. See useLeaveGuard.web.ts. */
export const useLeaveGuard: (hasUnsavedChanges: boolean) => void = () => {};
