from io import BytesIO

from PIL import Image, ImageOps

from flyday.errors import ApiError

ACCEPTED_FORMATS = ["JPEG", "PNG", "WEBP"]
MAX_MEGAPIXELS = 50
MAX_EDGE_PIXELS = 1600
JPEG_QUALITY = 85


def create_pixel_limit_error() -> ApiError:
    return ApiError(
        422, "too_large", f"That photo is too large. The limit is {MAX_MEGAPIXELS} megapixels."
    )


def decode_photo(content: bytes) -> Image.Image:
    """Return content as an upright RGB image of at most MAX_EDGE_PIXELS a side."""
    image = Image.open(BytesIO(content), formats=ACCEPTED_FORMATS)
    if image.width * image.height > MAX_MEGAPIXELS * 1_000_000:
        raise create_pixel_limit_error()
    image.thumbnail((MAX_EDGE_PIXELS, MAX_EDGE_PIXELS))
    upright_image = ImageOps.exif_transpose(image).convert("RGBA")
    # A new image has none of the original's metadata, and shows white through transparency.
    photo = Image.new("RGB", upright_image.size, "white")
    photo.paste(upright_image, mask=upright_image)
    return photo


def reencode_photo(content: bytes) -> bytes:
    """Return content as a JPEG without metadata."""
    try:
        photo = decode_photo(content)
    except Image.DecompressionBombError as error:
        raise create_pixel_limit_error() from error
    # Pillow's decoders report a damaged file as any of these.
    except (OSError, SyntaxError, ValueError) as error:
        message = "That photo couldn't be read. Use a JPEG, PNG or WebP image."
        raise ApiError(422, "invalid_photo", message) from error
    output = BytesIO()
    photo.save(output, "JPEG", quality=JPEG_QUALITY)
    return output.getvalue()
