class RosterClient:
    """Calls one site's roster routes as one user. Dates are ISO strings."""

    def __init__(self, client, site, quarter_start="2027-01-01"):
        self.client = client
        self.site = site
        self.site_url = f"/sites/{site.id}"
        self.quarter_start = quarter_start
        self.roster_url = f"{self.site_url}/rosters/{quarter_start}"

    def select_quarter(self, quarter_start):
        return RosterClient(self.client, self.site, quarter_start)

    def read_roster(self):
        return self.client.get(self.roster_url).json

    def read_row(self, member):
        return next(row for row in self.read_roster()["rows"] if row["memberId"] == str(member.id))

    def read_day_codes(self, member):
        """Return the member's codes without the unrostered days at the end of the quarter."""
        return self.read_row(member)["dayCodes"].rstrip("-")

    def read_warning_messages(self):
        return [warning["message"] for warning in self.read_roster()["warnings"]]

    def send_edits(self, *edits, base_revision=None):
        """Each of edits is (member, start date, day codes)."""
        body = [
            {"memberId": str(member.id), "startDate": start_date, "dayCodes": day_codes}
            for member, start_date, day_codes in edits
        ]
        return self.client.post(
            f"{self.roster_url}/edits", json={"edits": body, "baseRevision": base_revision}
        )

    def apply_preset(self, member, cycle_day_codes, anchor_date, start_date=None):
        body = {
            "memberIds": [str(member.id)],
            "cycleDayCodes": cycle_day_codes,
            "anchorDate": anchor_date,
            "startDate": start_date,
        }
        return self.client.post(f"{self.roster_url}/presets", json=body)

    def publish_draft(self, revision=None):
        if revision is None:
            revision = self.read_roster()["draft"]["revision"]
        return self.client.post(f"{self.roster_url}/publish", json={"revision": revision})

    def discard_draft(self):
        return self.client.delete(f"{self.roster_url}/draft")

    def read_draft_changes(self, offset=0):
        return self.client.get(f"{self.roster_url}/changes?offset={offset}").json

    def set_minimums(self, *minimums):
        """Each of minimums is (role, shift type, count)."""
        body = [
            {"role": role, "shiftType": shift_type, "count": count}
            for role, shift_type, count in minimums
        ]
        return self.client.put(f"{self.site_url}/roster-minimums", json={"minimums": body})

    def list_versions(self):
        query = {"quarterStart": self.quarter_start}
        return self.client.get(f"{self.site_url}/roster-versions", query_string=query).json

    def get_version(self, version):
        return self.client.get(f"{self.site_url}/roster-versions/{version.id}")

    def restore_version(self, version):
        return self.client.post(f"{self.site_url}/roster-versions/{version.id}/restore")

    def compare_versions(self, from_version, to_version):
        query = {"fromVersionId": from_version.id, "toVersionId": to_version.id}
        return self.client.get(f"{self.site_url}/roster-diff", query_string=query)
