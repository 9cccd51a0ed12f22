"""Print the OpenAPI document: `python -m afterlisten.export_openapi > openapi.json`."""

import json

from pydantic import TypeAdapter

from afterlisten.main import create_api
from afterlisten.schemas.fields import SearchQuery
from afterlisten.schemas.imports import ImportUpload
from afterlisten.schemas.live import LiveEvent


def build_openapi_document() -> dict[str, object]:
    document = create_api().openapi()
    # OpenAPI cannot describe a WebSocket route, so the /live events are added as components.
    event_schema = TypeAdapter(LiveEvent).json_schema(
        mode="serialization", ref_template="#/components/schemas/{model}"
    )
    document["components"]["schemas"] = {
        **event_schema.pop("$defs"),
        **document["components"]["schemas"],
        "LiveEvent": event_schema,
        # The app reads these limits from its generated schemas, which cover only components.
        "ImportUpload": ImportUpload.model_json_schema(),
        "SearchQuery": TypeAdapter(SearchQuery).json_schema(),
    }
    return document


if __name__ == "__main__":
    print(json.dumps(build_openapi_document(), indent=2, sort_keys=True))
