from datetime import timedelta
from itertools import chain, count, cycle, product
from uuid import uuid4

from flyday.auth.models import User
from flyday.database import db
from flyday.sites.models import CrewMember, CrewTicket, PlanSubscription, RequiredTicket, Site
from flyday.sites.ticket_types import ensure_ticket_types

# The first name of each crew is its supervisor.
NAMES_BY_CREW = {
    "A crew": "Alex Tan, Sam Carter, Bree Walsh, Cody Ngata, Dev Patel, Erin Moss, Finn Doyle, "
    "Tara Singh, Uma Clarke, Vince Russo, Will Harper, Xena Papas, Yusuf Demir",
    "B crew": "Gus Romano, Hana Lee, Ivan Petrov, Jo Baker, Kai Hughes, Lena Cruz, Zac Miller, "
    "Amy Nguyen, Ben Okafor, Cleo Grant, Dan Kowalski, Eli Foster, Faye Thompson",
    "C crew": "Mick Shaw, Nia Owens, Omar Said, Pia Novak, Quinn Ross, Rob Ellis, Gina Rossi, "
    "Hugh Barnes, Isla Murray, Jai Williams, Kira Bell, Zoë O'Connor, "
    "Maximilian Featherstonehaugh-Brown",
}
ROLES_BY_INDEX = ["Supervisor", *["Fitter"] * 3, *["Electrician"] * 2, *["Operator"] * 7]
TICKET_NAMES_BY_ROLE = {
    "Supervisor": ["White Card", "First Aid"],
    "Fitter": ["White Card", "Working at Heights", "Confined Space"],
    "Electrician": ["White Card", "Working at Heights", "CPR"],
    "Operator": ["White Card", "High Risk Work Licence"],
}
# Days from today. None means that the member does not hold the ticket.
EXPIRY_OFFSET_OVERRIDES = {
    ("Erin Moss", "CPR"): -4,
    ("Pia Novak", "Working at Heights"): -7,
    ("Cody Ngata", "Confined Space"): 12,
    ("Dev Patel", "First Aid"): 21,
    ("Kai Hughes", "CPR"): 27,
    ("Jai Williams", "High Risk Work Licence"): None,
    ("Amy Nguyen", "CPR"): None,
    ("Ben Okafor", "First Aid"): None,
}


def seed_crew_tickets(site: Site, members: list[CrewMember]) -> None:
    """Give each member every ticket, valid past the next quarter, apart from the overrides."""
    ticket_types = ensure_ticket_types(site.id, chain(*TICKET_NAMES_BY_ROLE.values()))
    default_offsets = cycle(range(200, 700, 47))
    for member, (name, ticket_type) in product(members, ticket_types.items()):
        key = {"member_id": member.id, "ticket_type_id": ticket_type.id}
        if name in TICKET_NAMES_BY_ROLE[member.role]:
            db.session.add(RequiredTicket(**key))
        offset = EXPIRY_OFFSET_OVERRIDES.get((member.name, name), next(default_offsets))
        if offset is not None:
            expiry_date = None if name == "White Card" else site.get_today() + timedelta(offset)
            db.session.add(CrewTicket(**key, expiry_date=expiry_date))


def seed_site(owner: User, linked_users: list[User]) -> Site:
    """Create a paid site, linking each of linked_users to the member of the same name."""
    site = Site(
        owner_user_id=owner.id,
        name="Red Hill Mine",
        timezone="Australia/Perth",
        country="AU",
        holiday_region="AU-WA",
        plan="paid",
    )
    db.session.add_all([site, PlanSubscription(user_id=owner.id)])
    db.session.flush()

    user_ids_by_name = {user.display_name: user.id for user in linked_users}
    phones = (f"+61491570{number:03d}" for number in count(100))
    members = []
    for crew_name, names in NAMES_BY_CREW.items():
        supervisor_id = uuid4()
        for name, role in zip(names.split(", "), ROLES_BY_INDEX, strict=True):
            is_supervisor = role == "Supervisor"
            member = CrewMember(
                id=supervisor_id if is_supervisor else uuid4(),
                site_id=site.id,
                user_id=user_ids_by_name.get(name),
                parent_id=None if is_supervisor else supervisor_id,
                name=name,
                phone=next(phones),
                role=role,
                crew_name=crew_name,
                access_level="supervisor" if is_supervisor else "worker",
            )
            members.append(member)
    db.session.add_all(members)
    seed_crew_tickets(site, members)
    db.session.flush()
    return site
