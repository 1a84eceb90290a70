import { QueryClientProvider } from '@tanstack/react-query';
import { renderAsync, screen } from '@testing-library/react-native';

import { SharedTicketPhoto } from '@/components/tickets/SharedTicketPhoto';
import { queryClient } from '@/services/api/queryClient';
import { createErrorResponse, mockApi } from '@/test/support/apiMock';

const PHOTO_ROUTE = 'GET /sites/site-1/members/member-1/ticket-photos/photo-1';

function renderSharedPhoto() {
  return renderAsync(
    <QueryClientProvider client={queryClient}>
      <SharedTicketPhoto siteId="site-1" memberId="member-1" photoId="photo-1" ticketName="CPR" />
    </QueryClientProvider>,
  );
}

test('a shared photo is shown from memory', async () => {
  mockApi(PHOTO_ROUTE, new Response(new Uint8Array([255, 216, 255])));

  await renderSharedPhoto();

  expect(await screen.findByLabelText('Photo of CPR')).toHaveProp('source', [
    { uri: 'data:image/jpeg;base64,/9j/' },
  ]);
});

test("a refused photo shows the server's reason", async () => {
  mockApi(PHOTO_ROUTE, createErrorResponse(404, "This photo isn't shared with you."));

  await renderSharedPhoto();

  expect(await screen.findByText("This photo isn't shared with you.")).toBeOnTheScreen();
});
