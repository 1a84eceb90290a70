import { apiClient, getResponseData } from '@/services/api/client';

export interface SharedPhotoPath {
  siteId: string;
  memberId: string;
  photoId: string;
}

/** Returns a data URI, so that no copy of a crew member's photo is stored on a manager's device. */
export async function fetchSharedPhotoUri(path: SharedPhotoPath): Promise<string> {
  const buffer = await getResponseData(
    apiClient.GET('/sites/{siteId}/members/{memberId}/ticket-photos/{photoId}', {
      params: { path },
      parseAs: 'arrayBuffer',
    }),
  );
  const binaryText = Array.from(new Uint8Array(buffer), (byte) => String.fromCharCode(byte)).join(
    '',
  );
  return `data:image/jpeg;base64,${btoa(binaryText)}`;
}
