from io import BytesIO
from uuid import uuid4

from PIL import Image

from flyday.wallet.models import TicketPhoto
from tests.factories import save_row


def build_image_content(size=(40, 20), image_format="JPEG", mode="RGB", **save_options):
    output = BytesIO()
    Image.new(mode, size).save(output, image_format, **save_options)
    return output.getvalue()


def create_ticket_photo(user, content=b"jpeg"):
    return save_row(TicketPhoto(user_id=user.id, id=uuid4(), content=content))
