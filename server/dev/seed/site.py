from itertools import count
from uuid import uuid4

from flyday.auth.models import User
from flyday.database import db
from flyday.sites.models import CrewMember, Site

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
    db.session.add(site)
    db.session.flush()

    user_ids_by_name = {user.display_name: user.id for user in linked_users}
    phones = (f"+61491570{number:03d}" for number in count(100))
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
            db.session.add(member)
    db.session.flush()
    return site
