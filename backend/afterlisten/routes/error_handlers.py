"""Converts every failure to an ErrorResponse."""

from collections.abc import Mapping
from http import HTTPStatus

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from starlette.exceptions import HTTPException

from afterlisten.errors import ApiError, InvalidInputError
from afterlisten.schemas.common import ErrorResponse

ERROR_RESPONSES: dict[int | str, dict[str, object]] = {
    "4XX": {"model": ErrorResponse, "description": "Client error"},
    "5XX": {"model": ErrorResponse, "description": "Server error"},
}


def build_error_response(
    status_code: int, body: ErrorResponse, headers: Mapping[str, str] | None = None
) -> JSONResponse:
    return JSONResponse(body.model_dump(), status_code, headers)


async def handle_api_error(request: Request, error: ApiError) -> JSONResponse:
    body = ErrorResponse(code=error.code, message=error.message, field=error.field)
    headers = {"Retry-After": str(error.retry_after_seconds)} if error.retry_after_seconds else None
    return build_error_response(error.status_code, body, headers)


async def handle_validation_error(request: Request, error: RequestValidationError) -> JSONResponse:
    # FastAPI's default handler echoes the input, and fails to encode NaN and lone surrogates.
    first_error = error.errors()[0]
    field = [part for part in first_error["loc"] if isinstance(part, str)][-1]
    return await handle_api_error(
        request, InvalidInputError(f"{field}: {first_error['msg']}", field=field)
    )


async def handle_http_exception(request: Request, error: HTTPException) -> JSONResponse:
    body = ErrorResponse(code=HTTPStatus(error.status_code).name.lower(), message=error.detail)
    return build_error_response(error.status_code, body, error.headers)


async def handle_unexpected_error(request: Request, error: Exception) -> JSONResponse:
    # Starlette raises `error` again after this response, and uvicorn logs it.
    body = ErrorResponse(code="internal_server_error", message="An unexpected error occurred.")
    # Uvicorn then closes the connection, so a client must not reuse it.
    return build_error_response(500, body, {"Connection": "close"})


def add_error_handlers(app: FastAPI) -> None:
    app.exception_handler(ApiError)(handle_api_error)
    app.exception_handler(RequestValidationError)(handle_validation_error)
    app.exception_handler(HTTPException)(handle_http_exception)
    app.exception_handler(Exception)(handle_unexpected_error)
