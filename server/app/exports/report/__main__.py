"""Entry point of the process that renders report.json to report.pdf in the given directory."""

import logging
import shutil
import sys
from concurrent.futures import ThreadPoolExecutor
from itertools import repeat
from pathlib import Path

import fontpkg_inter  # type: ignore[import-untyped]
import typst

from app.attachments.images import DECODE_ERRORS, render_thumbnail
from app.exports.report.schemas import ReportPhoto, SiteReport

# 250 dpi at the printed width of 101 mm, which keeps a report small enough to email.
MAX_PHOTO_SIZE = (1000, 1000)
DECODER_THREAD_COUNT = 4

logger = logging.getLogger(__name__)


def render_pdf(working_directory: Path) -> None:
    """Typst can read only files under `working_directory`, so every input is copied there."""
    data_path = working_directory / "report.json"
    report = SiteReport.model_validate_json(data_path.read_bytes())
    with ThreadPoolExecutor(DECODER_THREAD_COUNT) as executor:
        copy_paths = executor.map(write_print_copy, report.photos, repeat(working_directory))
    for photo, copy_path in zip(report.photos, copy_paths, strict=True):
        photo.image_path = copy_path
    for name in ("template.typ", "app-mark.svg"):
        shutil.copy(Path(__file__).with_name(name), working_directory)
    data_path.write_bytes(report.model_dump_json().encode())
    typst.compile(
        working_directory / "template.typ",
        output=working_directory / "report.pdf",
        font_paths=[fontpkg_inter.ROOT],
    )


def write_print_copy(photo: ReportPhoto, working_directory: Path) -> Path | None:
    """Return the copy's relative path, or None if the original is missing or not decodable."""
    original_path = photo.image_path
    if original_path is None:
        return None
    relative_path = Path(f"{original_path.name}.jpg")
    try:
        with original_path.open("rb") as original:
            content = render_thumbnail(original, MAX_PHOTO_SIZE)
    except DECODE_ERRORS as error:
        logger.warning("cannot decode photo path=%s: %s", original_path, error)
        return None
    (working_directory / relative_path).write_bytes(content)
    return relative_path


if __name__ == "__main__":
    render_pdf(Path(sys.argv[1]))
