from typing import Annotated, Literal

from fastapi import APIRouter, Query
from fastapi.responses import StreamingResponse

from afterlisten.routes.dependencies import DatabaseDep, ViewerIdDep
from afterlisten.services import exports

router = APIRouter(tags=["exports"])

MEDIA_TYPES = {"csv": "text/csv", "json": "application/json"}
FILE_CONTENT = {"schema": {"type": "string", "format": "binary"}}


@router.get(
    "/me/export",
    response_class=StreamingResponse,
    responses={200: {"content": dict.fromkeys(MEDIA_TYPES.values(), FILE_CONTENT)}},
)
async def export_data(
    database: DatabaseDep,
    viewer_id: ViewerIdDep,
    file_format: Annotated[Literal["csv", "json"], Query(alias="format")],
) -> StreamingResponse:
    """The CSV holds every log. The JSON holds all of the account's data."""
    stream_file = exports.stream_csv if file_format == "csv" else exports.stream_json
    return StreamingResponse(
        stream_file(database, viewer_id),
        media_type=MEDIA_TYPES[file_format],
        headers={
            "Content-Disposition": f'attachment; filename="afterlisten.{file_format}"',
            "Cache-Control": "no-store",
        },
    )
