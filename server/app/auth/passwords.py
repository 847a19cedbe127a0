import asyncio
import secrets
import unicodedata
from concurrent.futures import ThreadPoolExecutor

from argon2 import PasswordHasher
from argon2.exceptions import VerifyMismatchError

# Argon2id with OWASP's recommended parameters. Each hash takes 19 MiB, so one thread per worker
# bounds the memory that a burst of sign-ins can use.
_hasher = PasswordHasher(time_cost=2, memory_cost=19_456, parallelism=1)
_executor = ThreadPoolExecutor(max_workers=1, thread_name_prefix="password")
_dummy_hash = _hasher.hash(secrets.token_bytes())


def _normalize_password(password: str) -> str:
    """Keyboards differ in whether an accent is one code point or two."""
    return unicodedata.normalize("NFKC", password)


async def hash_password(password: str) -> str:
    return await asyncio.wrap_future(_executor.submit(_hasher.hash, _normalize_password(password)))


async def verify_password(password_hash: str | None, password: str) -> bool:
    """Does the same work when `password_hash` is None, so timing does not reveal an account."""
    future = _executor.submit(
        _hasher.verify, password_hash or _dummy_hash, _normalize_password(password)
    )
    try:
        return await asyncio.wrap_future(future)
    except VerifyMismatchError:
        return False
