from flyday.sites.models import CrewTicket, RequiredTicket
from flyday.sites.ticket_types import ensure_ticket_types
from tests.factories import create_crew_member, create_user, save_row


def create_ticket_type(site_id, name="First Aid"):
    return save_row(ensure_ticket_types(site_id, [name])[name])


def create_required_ticket(member, name="First Aid"):
    ticket_type = create_ticket_type(member.site_id, name)
    return save_row(RequiredTicket(member_id=member.id, ticket_type_id=ticket_type.id))


def create_crew_ticket(member, name="First Aid", expiry_date=None):
    ticket_type = create_ticket_type(member.site_id, name)
    return save_row(
        CrewTicket(member_id=member.id, ticket_type_id=ticket_type.id, expiry_date=expiry_date)
    )


def create_linked_member(site, **columns):
    """Return a new user and their crew record on site."""
    user = create_user()
    return user, create_crew_member(site, user_id=user.id, **columns)


def build_member_body(**fields):
    defaults = {
        "name": "Bree Walsh",
        "phone": "0498 765 432",
        "role": "Fitter",
        "crewName": "A crew",
    }
    return defaults | fields


def build_site_body(**fields):
    defaults = {
        "name": "Red Hill Mine",
        "timezone": "Australia/Perth",
        "country": "AU",
        "hasMessagingConsent": True,
    }
    return defaults | fields


def get_member_path(member):
    return f"/sites/{member.site_id}/members/{member.id}"


def get_invitation_path(url):
    return f"/invitations/{url.split('/join/')[1]}"


def invite_member(client, member):
    return get_invitation_path(client.post(f"{get_member_path(member)}/invitations").json["url"])
