from io import BytesIO
from uuid import uuid4

import pytest
from PIL import ExifTags, Image

from flyday.database import db
from flyday.wallet.models import TicketPhoto
from tests.factories import create_user
from tests.wallet.factories import build_image_content

PHOTO_ID = "0b0f6c1e-51c7-4f0e-9d55-3c7a3f0f6a11"
PHOTO_PATH = f"/ticket-photos/{PHOTO_ID}"


@pytest.fixture
def user(app):
    return create_user()


@pytest.fixture
def client(create_client, user):
    return create_client(user)


def upload_photo(client, content):
    return client.put(PHOTO_PATH, data=content, content_type="image/jpeg")


def download_image(client):
    return Image.open(BytesIO(client.get(PHOTO_PATH).data))


def build_exif(tag, value):
    exif = Image.Exif()
    exif[tag] = value
    return exif


def test_uploaded_photo_is_listed(client):
    response = upload_photo(client, build_image_content())

    assert response.status_code == 204
    assert client.get("/ticket-photos").json == {"photoIds": [PHOTO_ID]}


@pytest.mark.parametrize(
    ("image_format", "mode"), [("PNG", "RGBA"), ("PNG", "P"), ("WEBP", "RGB"), ("JPEG", "CMYK")]
)
def test_upload_is_stored_as_jpeg(client, image_format, mode):
    upload_photo(client, build_image_content(image_format=image_format, mode=mode))

    assert download_image(client).format == "JPEG"


def test_upload_is_resized(client):
    upload_photo(client, build_image_content(size=(3200, 1600)))

    assert download_image(client).size == (1600, 800)


def test_upload_loses_its_metadata(client):
    exif = build_exif(ExifTags.Base.ImageDescription, "Camp room 12")
    upload_photo(client, build_image_content(exif=exif, comment="Camp room 12"))

    response = client.get(PHOTO_PATH)

    assert response.status_code == 200
    assert b"Camp room 12" not in response.data


def test_upload_is_rotated_by_its_orientation_tag(client):
    exif = build_exif(ExifTags.Base.Orientation, 6)

    upload_photo(client, build_image_content(size=(40, 20), exif=exif))

    assert download_image(client).size == (20, 40)


def test_repeated_upload_keeps_the_first_content(client):
    upload_photo(client, build_image_content(size=(40, 20)))

    response = upload_photo(client, build_image_content(size=(10, 10)))

    assert response.status_code == 204
    assert download_image(client).size == (40, 20)


@pytest.mark.parametrize(
    "content",
    [
        b"",
        b"not an image",
        build_image_content(size=(400, 400))[:900],
        build_image_content(image_format="GIF"),
    ],
    ids=["empty", "text", "truncated", "unsupported format"],
)
def test_unreadable_upload_is_refused(client, content):
    response = upload_photo(client, content)

    assert (response.status_code, response.json["code"]) == (422, "invalid_photo")
    assert client.get("/ticket-photos").json == {"photoIds": []}


def test_upload_over_10_megabytes_is_refused(client):
    response = upload_photo(client, bytes(10 * 1024 * 1024 + 1))

    assert response.status_code == 413
    assert "10 MB" in response.json["message"]


def test_upload_over_50_megapixels_is_refused(client):
    response = upload_photo(client, build_image_content((10_000, 5001), "PNG", mode="1"))

    assert response.status_code == 422
    assert "50 megapixels" in response.json["message"]


def test_upload_beyond_300_photos_is_refused(client, user):
    db.session.add_all(TicketPhoto(user_id=user.id, id=uuid4(), content=b"") for _ in range(300))
    db.session.commit()

    response = upload_photo(client, build_image_content())

    assert response.status_code == 422
    assert response.json["message"] == "The limit is 300 ticket photos."
