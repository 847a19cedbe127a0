from contextlib import ExitStack, contextmanager

from app.database import POOL_SIZE
from app.limits import MEGABYTE
from tests.support.factories import upload_attachment
from tests.support.http import MULTIPART_FILE_PREFIX, MULTIPART_HEADERS
from tests.support.server import run_server


@contextmanager
def stall_upload(server, author, survey):
    """Send half of an upload. `100 Continue` shows that the route has begun to read it."""
    headers = {
        **author.headers,
        **MULTIPART_HEADERS,
        "Content-Length": 4 * MEGABYTE,
        "Expect": "100-continue",
    }
    with server.start_request(
        "POST", f"/surveys/{survey['id']}/attachments", headers
    ) as connection:
        assert connection.sock.recv(1024).startswith(b"HTTP/1.1 100")
        connection.send(MULTIPART_FILE_PREFIX + bytes(2 * MEGABYTE))
        yield


def test_server_killed_mid_upload_serves_nothing_until_the_retry(settings, surveyor, survey, entry):
    with run_server(settings) as server, stall_upload(server, surveyor, survey):
        server.process.kill()

    with run_server(settings) as server:
        download = server.client.get(f"/attachments/{entry['id']}", headers=surveyor.headers)
        retry = upload_attachment(server.client, surveyor, survey, entry)

    assert download.status_code == 404
    assert retry.json()["surveyStatus"] == "synced"


def test_stalled_uploads_hold_no_database_connection_or_lock(server, surveyor, survey, entry):
    with ExitStack() as stack:
        for _ in range(POOL_SIZE + 1):
            stack.enter_context(stall_upload(server, surveyor, survey))

        response = upload_attachment(server.client, surveyor, survey, entry)

    assert response.json()["surveyStatus"] == "synced"
