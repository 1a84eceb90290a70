"""REST access to day entries and tickets, for API clients that keep no replica."""

from uuid import UUID, uuid4

from apiflask import APIBlueprint, EmptySchema

from flyday.auth.sessions import get_current_user, token_auth
from flyday.database import db
from flyday.errors import FieldError, NotFoundError
from flyday.planner.mutations import delete_record, save_records
from flyday.planner.reading import find_record, get_records
from flyday.planner.record_kinds import is_date_key
from flyday.planner.record_schemas import DayEntryData, TicketData
from flyday.planner.schemas import (
    DayEntryListResponse,
    DayEntryQuery,
    DayEntryResponse,
    WalletTicketListResponse,
    WalletTicketResponse,
)
from flyday.schemas import MAX_DATE, MIN_DATE

blueprint = APIBlueprint("records", __name__)


def validate_date_key(date: str) -> None:
    if not is_date_key(date):
        raise FieldError("date", f"Use a date from {MIN_DATE} to {MAX_DATE}.")


def build_entry_response(date: str, entry: DayEntryData) -> DayEntryResponse:
    return DayEntryResponse.model_validate({"date": date, **entry.model_dump()})


def build_ticket_response(ticket_id: UUID, ticket: TicketData) -> WalletTicketResponse:
    return WalletTicketResponse(id=ticket_id, **ticket.model_dump())


def require_ticket(ticket_id: UUID) -> TicketData:
    ticket = find_record(get_current_user().id, TicketData, str(ticket_id))
    if ticket is None:
        raise NotFoundError("That ticket isn't in your wallet.")
    return ticket


def commit_ticket(ticket_id: UUID, ticket: TicketData) -> WalletTicketResponse:
    save_records(get_current_user().id, {str(ticket_id): ticket})
    db.session.commit()
    return build_ticket_response(ticket_id, ticket)


@blueprint.get("/day-entries")
@blueprint.auth_required(token_auth)
@blueprint.input(DayEntryQuery, location="query", arg_name="query")
@blueprint.output(DayEntryListResponse)
def list_day_entries(query: DayEntryQuery) -> DayEntryListResponse:
    entries = [
        build_entry_response(date, entry)
        for date, entry in get_records(get_current_user().id, DayEntryData).items()
        if query.start_date.isoformat() <= date <= query.end_date.isoformat()
    ]
    return DayEntryListResponse(entries=entries)


@blueprint.put("/day-entries/<date>")
@blueprint.auth_required(token_auth)
@blueprint.input(DayEntryData, arg_name="body")
@blueprint.output(DayEntryResponse)
def save_day_entry(date: str, body: DayEntryData) -> DayEntryResponse:
    validate_date_key(date)
    save_records(get_current_user().id, {date: body})
    db.session.commit()
    return build_entry_response(date, body)


@blueprint.delete("/day-entries/<date>")
@blueprint.auth_required(token_auth)
@blueprint.output(EmptySchema, status_code=204)
def delete_day_entry(date: str) -> str:
    validate_date_key(date)
    delete_record(get_current_user().id, "dayEntry", date)
    db.session.commit()
    return ""


@blueprint.get("/tickets")
@blueprint.auth_required(token_auth)
@blueprint.output(WalletTicketListResponse)
def list_tickets() -> WalletTicketListResponse:
    tickets = get_records(get_current_user().id, TicketData)
    return WalletTicketListResponse(
        tickets=[build_ticket_response(UUID(key), ticket) for key, ticket in tickets.items()]
    )


@blueprint.post("/tickets")
@blueprint.auth_required(token_auth)
@blueprint.input(TicketData, arg_name="body")
@blueprint.output(WalletTicketResponse, status_code=201)
def create_ticket(body: TicketData) -> WalletTicketResponse:
    return commit_ticket(uuid4(), body)


@blueprint.get("/tickets/<uuid:ticket_id>")
@blueprint.auth_required(token_auth)
@blueprint.output(WalletTicketResponse)
def get_ticket(ticket_id: UUID) -> WalletTicketResponse:
    return build_ticket_response(ticket_id, require_ticket(ticket_id))


@blueprint.put("/tickets/<uuid:ticket_id>")
@blueprint.auth_required(token_auth)
@blueprint.input(TicketData, arg_name="body")
@blueprint.output(WalletTicketResponse)
def update_ticket(ticket_id: UUID, body: TicketData) -> WalletTicketResponse:
    require_ticket(ticket_id)
    return commit_ticket(ticket_id, body)


@blueprint.delete("/tickets/<uuid:ticket_id>")
@blueprint.auth_required(token_auth)
@blueprint.output(EmptySchema, status_code=204)
def delete_ticket(ticket_id: UUID) -> str:
    require_ticket(ticket_id)
    delete_record(get_current_user().id, "ticket", str(ticket_id))
    db.session.commit()
    return ""
