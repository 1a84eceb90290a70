from tests.absences.factories import build_absence_body, get_membership


def list_questions(client):
    return get_membership(client)["questions"]


def answer_question(client, site, question, answer):
    url = f"/memberships/{site.id}/questions/{question['id']}/answer"
    return client.put(url, json={"answer": answer})


def put_own_absence(client, site, absence_id):
    return client.put(f"/memberships/{site.id}/absences/{absence_id}", json=build_absence_body())


def withdraw_leave(client, site, absence_id):
    return client.post(f"/memberships/{site.id}/absences/{absence_id}/withdrawal")


def list_absence_statuses(client):
    return [absence["status"] for absence in get_membership(client)["absences"]]
