from typing import Annotated

from fastapi import Depends, Request, Response
from fastapi.concurrency import run_in_threadpool
from zlib_ng import gzip_ng

COMPRESSION_LEVEL = 6
# A smaller body fits in one packet.
MIN_COMPRESSED_BYTES = 1400


async def is_gzip_accepted(request: Request) -> bool:
    return "gzip" in request.headers.get("Accept-Encoding", "")


AcceptsGzip = Annotated[bool, Depends(is_gzip_accepted)]


async def build_json_response(content: bytes, accepts_gzip: bool) -> Response:
    """For large bodies. zlib-ng takes about half the time of the zlib in `GZipMiddleware`."""
    if not accepts_gzip or len(content) < MIN_COMPRESSED_BYTES:
        return Response(content, media_type="application/json")
    compressed = await run_in_threadpool(gzip_ng.compress, content, COMPRESSION_LEVEL)
    headers = {"Content-Encoding": "gzip", "Vary": "Accept-Encoding"}
    return Response(compressed, headers=headers, media_type="application/json")
