"""File names made from users' text, valid on Windows, macOS and Linux."""

from functools import lru_cache
from urllib.parse import quote

from pathvalidate import sanitize_filename

# Two names of this length fit within the 260 characters that Windows allows in a path.
MAX_NAME_BYTES = 70


# A ZIP repeats each field label for every photo, and sanitising is slow.
@lru_cache(maxsize=256)
def sanitize_name(text: str) -> str:
    name = sanitize_filename(text, replacement_text="-", max_len=MAX_NAME_BYTES)
    return name.strip(". ") or "Unnamed"


def build_download_headers(title: str, suffix: str) -> dict[str, str]:
    encoded_name = quote(sanitize_name(title) + suffix)
    return {
        "Content-Disposition": f"attachment; filename*=utf-8''{encoded_name}",
        "Cache-Control": "private, no-store",
    }
