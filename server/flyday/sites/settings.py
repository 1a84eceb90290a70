from flyday.sites.access import SiteAccess
from flyday.sites.changes import record_site_change
from flyday.sites.models import AttendanceMode, Site
from flyday.sites.schemas import SiteSettingsRequest

ATTENDANCE_MODE_DESCRIPTIONS: dict[AttendanceMode, str] = {
    "daily": "before every on day",
    "swing_start": "before the first day of each swing",
    "manual": "only when Send requests is pressed",
}
SWITCH_POSITIONS = {True: "on", False: "off"}


def describe_settings(site: Site) -> dict[str, str]:
    """Return, by column name, the audit action that sets the column to its current value."""
    attendance_time = ATTENDANCE_MODE_DESCRIPTIONS[site.attendance_mode]
    return {
        "name": f"renamed the site to {site.name}",
        "timezone": f"set the time zone to {site.timezone}",
        "country": f"set the country to {site.country}",
        "holiday_region": f"set public holidays to {site.holiday_region or 'none'}",
        "fatigue_limit_days": f"set the fatigue limit to {site.fatigue_limit_days} days",
        "attendance_mode": f"set attendance requests to go out {attendance_time}",
        "auto_send_offers": f"turned {SWITCH_POSITIONS[site.auto_send_offers]} automatic offers",
        "same_role_only": f"turned {SWITCH_POSITIONS[site.same_role_only]} same-role cover",
    }


def update_site_settings(access: SiteAccess, request: SiteSettingsRequest) -> None:
    site = access.site
    for column_name, value in request.model_dump(exclude_unset=True).items():
        if getattr(site, column_name) != value:
            setattr(site, column_name, value)
            record_site_change(access, "site", describe_settings(site)[column_name])
