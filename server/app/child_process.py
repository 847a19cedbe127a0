"""CPU-heavy work in a short-lived interpreter.

The worker keeps its GIL for other requests, never loads the native libraries that the work
needs, and retains none of its memory.
"""

import sys
from pathlib import Path
from subprocess import DEVNULL
from typing import IO

import anyio

MAX_PROCESSES_PER_WORKER = 2

_SERVER_DIRECTORY = Path(__file__).parents[1]
_process_semaphore = anyio.Semaphore(MAX_PROCESSES_PER_WORKER)


async def run_module(
    module_name: str, *arguments: str, timeout_seconds: float, stdin: IO[bytes] | int = DEVNULL
) -> bytes:
    """Return the output of `python -m module_name`, or kill it and raise TimeoutError."""
    command = [sys.executable, "-m", module_name, *arguments]
    async with _process_semaphore:
        with anyio.fail_after(timeout_seconds):
            process = await anyio.run_process(
                command, stdin=stdin, stderr=None, cwd=_SERVER_DIRECTORY
            )
    return process.stdout
