"""The production entry in a real uvicorn process on loopback."""

import os
import re
import ssl
import subprocess
import sys
from concurrent.futures import Future, ThreadPoolExecutor
from contextlib import closing, contextmanager
from dataclasses import dataclass
from http.client import HTTPSConnection
from pathlib import Path
from tempfile import TemporaryDirectory

import httpx2
import trustme

SERVER_DIRECTORY = Path(__file__).parents[2]
HOST = "127.0.0.1"
TIMEOUT_SECONDS = 60
STARTED_PATTERN = re.compile(r"Uvicorn running on (\S+)")


@dataclass
class Server:
    process: subprocess.Popen
    client: httpx2.Client
    authority_path: Path
    log: Future

    def stop_and_read_log(self):
        self.client.close()
        self.process.terminate()
        self.process.wait(TIMEOUT_SECONDS)
        return self.log.result()

    @contextmanager
    def start_request(self, method, path, headers):
        """Send only the headers, and yield the connection so that the test controls the body."""
        context = ssl.create_default_context(cafile=self.authority_path)
        port = self.client.base_url.port
        with closing(
            HTTPSConnection(HOST, port, context=context, timeout=TIMEOUT_SECONDS)
        ) as connection:
            connection.putrequest(method, path)
            for name, value in headers.items():
                connection.putheader(name, value)
            connection.endheaders()
            yield connection


@contextmanager
def run_server(settings, *uvicorn_options, use_tls=True):
    with TemporaryDirectory() as directory:
        authority_path, certificate_path = Path(directory, "ca.pem"), Path(directory, "server.pem")
        authority = trustme.CA()
        authority.cert_pem.write_to_path(authority_path)
        authority.issue_cert(HOST).private_key_and_cert_chain_pem.write_to_path(certificate_path)

        command = [sys.executable, "-m", "uvicorn", "app.main:create_app", "--factory"]
        # With the default of 5 seconds, a request can race the close of its idle connection.
        options = [f"--host={HOST}", "--port=0", "--timeout-keep-alive=3600", *uvicorn_options]
        tls_options = [f"--ssl-certfile={certificate_path}"] if use_tls else []
        process = subprocess.Popen(
            [*command, *options, *tls_options],
            cwd=SERVER_DIRECTORY,
            env={
                **os.environ,
                "DATABASE_URL": settings.database_url,
                "MEDIA_DIRECTORY": str(settings.media_directory),
            },
            stdout=subprocess.PIPE,
            stderr=subprocess.STDOUT,
            text=True,
        )
        with process, ThreadPoolExecutor(1) as executor:
            try:
                base_url = wait_for_base_url(process)
                # Reading all along keeps a full pipe from blocking the server.
                log = executor.submit(process.stdout.read)
                context = ssl.create_default_context(cafile=authority_path)
                with httpx2.Client(
                    base_url=base_url, verify=context, timeout=TIMEOUT_SECONDS, trust_env=False
                ) as client:
                    yield Server(process, client, authority_path, log)
            finally:
                process.kill()


def wait_for_base_url(process):
    output = ""
    for line in process.stdout:
        output += line
        if match := STARTED_PATTERN.search(line):
            return match[1]
    raise RuntimeError(f"uvicorn exited before listening:\n{output}")
