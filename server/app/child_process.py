"""CPU-heavy work in a short-lived interpreter.

The worker keeps its GIL for other requests, never loads the native libraries that the work
needs, and retains none of its memory.
"""

import sys
from pathlib import Path

import anyio

MAX_PROCESSES_PER_WORKER = 2
TIMEOUT_SECONDS = 50

_SERVER_DIRECTORY = Path(__file__).parents[1]
_process_semaphore = anyio.Semaphore(MAX_PROCESSES_PER_WORKER)


async def run_module(module_name: str, standard_input: bytes, *arguments: str) -> bytes:
    """Return the output of `python -m module_name`, or kill it and raise TimeoutError."""
    command = [sys.executable, "-m", module_name, *arguments]
    async with _process_semaphore:
        with anyio.fail_after(TIMEOUT_SECONDS):
            process = await anyio.run_process(
                command,
                # With empty input, anyio would let the process inherit the worker's stdin.
                input=standard_input or b"\n",
                stderr=None,
                cwd=_SERVER_DIRECTORY,
            )
    return process.stdout
