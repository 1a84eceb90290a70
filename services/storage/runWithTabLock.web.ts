/** Runs task while no other tab holds lockName. Outside a secure context it takes no lock. */
export async function runWithTabLock<Result>(
  lockName: string,
  task: () => Promise<Result>,
): Promise<Result> {
  return 'locks' in navigator ? navigator.locks.request(lockName, task) : task();
}
