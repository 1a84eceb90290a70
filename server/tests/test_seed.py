from dev.seed import seed_database
from dev.seed.logins import TEST_LOGINS, TEST_PASSWORD


def test_every_test_login_signs_in_after_seeding(anonymous_client):
    seed_database()

    status_codes = {
        anonymous_client.post(
            "/auth/login", json={"email": login.email, "password": TEST_PASSWORD}
        ).status_code
        for login in TEST_LOGINS
    }

    assert status_codes == {200}
