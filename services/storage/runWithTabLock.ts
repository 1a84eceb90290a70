/** A phone runs one instance of the app. See runWithTabLock.web.ts. */
export function runWithTabLock<Result>(
  _lockName: string,
  task: () => Promise<Result>,
): Promise<Result> {
  return task();
}
