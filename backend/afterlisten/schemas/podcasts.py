from afterlisten.schemas.common import ResponseBody


class PodcastListItem(ResponseBody):
    id: int
    title: str
    author: str
    image_url: str | None
