"""Reads the multipart body of POST /imports.

FastAPI spools a declared body before it runs dependencies. This module reads it afterwards, so
an unauthenticated or oversized upload is refused first.
"""

import asyncio
from concurrent.futures import Executor
from zoneinfo import ZoneInfo

from fastapi import Request
from fastapi.exceptions import RequestValidationError
from pydantic import ValidationError
from starlette.requests import ClientDisconnect

from afterlisten.errors import InvalidFileError
from afterlisten.routes.body_limits import limit_body_size
from afterlisten.schemas.imports import MAX_UPLOAD_BYTES, ImportUpload
from afterlisten.services.imports.history import History
from afterlisten.services.imports.limits import MEGABYTE
from afterlisten.services.imports.parsers.formats import parse_history

MULTIPART_OVERHEAD_BYTES = 4096

UPLOAD_REQUEST_BODY = {
    "required": True,
    "content": {"multipart/form-data": {"schema": ImportUpload.model_json_schema()}},
}


def limit_upload_size(request: Request) -> Request:
    return limit_body_size(
        request,
        MAX_UPLOAD_BYTES + MULTIPART_OVERHEAD_BYTES,
        f"This file is larger than {MAX_UPLOAD_BYTES // MEGABYTE} MB, "
        "which is the most that can be imported at once.",
    )


async def read_history(request: Request, executor: Executor) -> History:
    try:
        async with limit_upload_size(request).form(max_files=1, max_fields=2) as form:
            try:
                upload = ImportUpload.model_validate(dict(form))
            except ValidationError as error:
                raise RequestValidationError(error.errors()) from error
            return await asyncio.get_running_loop().run_in_executor(
                executor, parse_history, upload.file.file, ZoneInfo(upload.time_zone)
            )
    except ClientDisconnect as error:
        raise InvalidFileError("The upload was interrupted. Choose the file again.") from error
