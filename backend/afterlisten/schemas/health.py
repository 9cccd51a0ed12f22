from typing import Literal

from afterlisten.schemas.common import ResponseBody


class Health(ResponseBody):
    status: Literal["ok"] = "ok"
