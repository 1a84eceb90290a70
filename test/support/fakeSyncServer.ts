import { getRecordId } from '@/services/sync/recordVersions';
import { mockApi, type RecordedRequest } from '@/test/support/apiMock';
import type { SyncRecord, SyncRequest, SyncResponse } from '@/types/planner';

/** POST /sync in memory, without clock capping. It rejects the mutations of rejectedKeys. */
export function createFakeSyncServer({
  epoch = 'epoch-1',
  pageSize = 1000,
  rejectedKeys = [] as string[],
} = {}) {
  const requests: SyncRequest[] = [];
  const changeLog: SyncRecord[] = [];
  const records = new Map<string, SyncRecord>();

  function applyMutation(mutation: SyncRecord): SyncResponse['results'][number] {
    if (rejectedKeys.includes(mutation.key)) {
      return { status: 'rejected', message: 'Hours: Use 24 or fewer.', record: null };
    }
    const storedRecord = records.get(getRecordId(mutation));
    if (storedRecord && storedRecord.updatedAt >= mutation.updatedAt) {
      return { status: 'superseded', message: null, record: storedRecord };
    }
    records.set(getRecordId(mutation), mutation);
    changeLog.push(mutation);
    return { status: 'applied', message: null, record: mutation };
  }

  async function handleRequest(request: SyncRequest): Promise<SyncResponse> {
    requests.push(request);
    const mutations: SyncRecord[] = JSON.parse(JSON.stringify(request.mutations));
    const results = mutations.map(applyMutation);
    const startRevision = request.cursor?.epoch === epoch ? request.cursor.revision : 0;
    const changes = changeLog.slice(startRevision, startRevision + pageSize);
    const revision = startRevision + changes.length;
    return {
      results,
      changes,
      cursor: { epoch, revision },
      hasMore: revision < changeLog.length,
      serverTime: new Date().toISOString(),
    };
  }

  return { requests, records, handleRequest };
}

export function mockSyncApi(server = createFakeSyncServer()) {
  mockApi('POST /sync', ({ body }: RecordedRequest) => server.handleRequest(body as SyncRequest));
  return server;
}
