from datetime import timedelta
from io import BytesIO
from uuid import uuid4

from PIL import Image, ImageDraw

from flyday.auth.models import User
from flyday.planner.mutations import save_records
from flyday.planner.record_schemas import TicketData
from flyday.sites.models import Site
from flyday.wallet.photos import save_photo

# Name, issuer, number, and the days from today to the issue date and to the expiry date.
TICKET_ROWS = [
    ("CPR", "Pilbara First Response", "CPR-20931", -377, -12),
    ("Working at Heights", "Redline Safety Training", "WAH-448120", -706, 24),
    ("Confined Space", "Redline Safety Training", "CSE-771034", -482, 248),
    ("High Risk Work Licence", "State licensing office", "HRW-1284466", -642, 1183),
    ("White Card", "Redline Safety Training", "WC-0093127", -2900, None),
]
SHARED_TICKET_NAMES = {"High Risk Work Licence", "White Card"}


def draw_ticket_photo(ticket: TicketData, holder_name: str) -> bytes:
    image = Image.new("RGB", (1000, 630), "#F4F1E8")
    canvas = ImageDraw.Draw(image)
    canvas.rectangle((0, 0, 1000, 150), fill="#1E3A5F")
    canvas.text((50, 45), ticket.name.upper(), fill="white", font_size=56)
    canvas.rectangle((50, 210, 300, 520), fill="#D3D6DF")
    canvas.ellipse((120, 270, 230, 380), fill="#8791A5")
    canvas.pieslice((75, 400, 275, 640), 180, 360, fill="#8791A5")
    details = f"{holder_name}\n{ticket.number}\n{ticket.issuer}\nSample card"
    canvas.multiline_text((350, 225), details, fill="#0A1628", font_size=46, spacing=28)
    output = BytesIO()
    image.save(output, "PNG")
    return output.getvalue()


def seed_wallet(worker: User, site: Site) -> None:
    today = site.get_today()
    for name, issuer, number, issue_offset, expiry_offset in TICKET_ROWS:
        photo_id = uuid4()
        ticket = TicketData(
            name=name,
            issuer=issuer,
            number=number,
            issue_date=today + timedelta(days=issue_offset),
            expiry_date=None if expiry_offset is None else today + timedelta(days=expiry_offset),
            expiry_set_at=None,
            photo_id=photo_id,
            shared_with_site_id=site.id if name in SHARED_TICKET_NAMES else None,
        )
        save_records(worker.id, {str(uuid4()): ticket})
        save_photo(worker.id, photo_id, draw_ticket_photo(ticket, worker.display_name))
