"""Gzip for large bodies. zlib-ng takes about half the time of the zlib in `GZipMiddleware`."""

from collections.abc import Iterable, Iterator
from concurrent.futures import ThreadPoolExecutor
from typing import Annotated

from fastapi import Depends, Request, Response
from fastapi.concurrency import run_in_threadpool
from zlib_ng import gzip_ng, zlib_ng

# Every phone pulls pages, often on a weak link. An export is compressed while its admin waits.
PAGE_COMPRESSION_LEVEL = 6
STREAM_COMPRESSION_LEVEL = 2
# A smaller body fits in one packet.
MIN_COMPRESSED_BYTES = 1400
GZIP_WINDOW_BITS = 16 + zlib_ng.MAX_WBITS
GZIP_HEADERS = {"Content-Encoding": "gzip", "Vary": "Accept-Encoding"}


async def is_gzip_accepted(request: Request) -> bool:
    return "gzip" in request.headers.get("Accept-Encoding", "")


AcceptsGzip = Annotated[bool, Depends(is_gzip_accepted)]


async def build_json_response(content: bytes, accepts_gzip: bool) -> Response:
    if not accepts_gzip or len(content) < MIN_COMPRESSED_BYTES:
        return Response(content, media_type="application/json")
    compressed = await run_in_threadpool(gzip_ng.compress, content, PAGE_COMPRESSION_LEVEL)
    return Response(compressed, headers=GZIP_HEADERS, media_type="application/json")


def compress_chunks(chunks: Iterable[bytes]) -> Iterator[bytes]:
    """Each chunk is compressed in another thread while the next one is produced."""
    compressor = zlib_ng.compressobj(STREAM_COMPRESSION_LEVEL, wbits=GZIP_WINDOW_BITS)
    with ThreadPoolExecutor(max_workers=1) as executor:
        compression = executor.submit(compressor.compress, b"")
        for chunk in chunks:
            yield compression.result()
            compression = executor.submit(compressor.compress, chunk)
    yield compression.result() + compressor.flush()
