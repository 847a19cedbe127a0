"""Entry point of the process that renders a `SiteReport` from standard input to report.pdf."""

import logging
import shutil
import sys
from pathlib import Path

import fontpkg_inter  # type: ignore[import-untyped]
import typst

from app.attachments.images import DECODE_ERRORS, render_thumbnail
from app.exports.report.schemas import SiteReport

# 300 dpi at the printed width of 84 mm, which keeps a report small enough to email.
MAX_PHOTO_SIZE = (1000, 1000)

logger = logging.getLogger(__name__)


def render_pdf(report: SiteReport, working_directory: Path) -> None:
    """Typst can read only files under `working_directory`, so every input is copied there."""
    for photo in report.photos:
        if photo.image_path is not None:
            photo.image_path = write_print_copy(photo.image_path, working_directory)
    for name in ("template.typ", "app-mark.svg"):
        shutil.copy(Path(__file__).with_name(name), working_directory)
    (working_directory / "report.json").write_bytes(report.model_dump_json().encode())
    typst.compile(
        working_directory / "template.typ",
        output=working_directory / "report.pdf",
        font_paths=[fontpkg_inter.ROOT],
    )


def write_print_copy(original_path: Path, working_directory: Path) -> Path | None:
    """Return the copy's relative path, or None if the original is not a decodable image."""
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
    render_pdf(SiteReport.model_validate_json(sys.stdin.buffer.read()), Path(sys.argv[1]))
