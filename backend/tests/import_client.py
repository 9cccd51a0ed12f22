from tests.import_files import TIME_ZONE
from tests.pagination import fetch_all_items


class ImportClient:
    """Calls the import and export routes as one user."""

    def __init__(self, client, user):
        self._client = client
        self._user = user

    async def send_request(self, method, path, **options):
        return await self._client.request(method, path, headers=self._user.headers, **options)

    async def upload_file(self, content, time_zone=TIME_ZONE):
        return await self.send_request(
            "POST", "/imports", files={"file": ("history", content)}, data={"time_zone": time_zone}
        )

    async def create_preview(self, content):
        return (await self.upload_file(content)).raise_for_status().json()

    async def confirm_import(self, import_id, podcasts):
        body = {"podcast_ids": [podcast["id"] for podcast in podcasts]}
        return await self.send_request("POST", f"/imports/{import_id}/confirm", json=body)

    async def start_import(self, content):
        """Upload `content`, confirm all of its podcasts and return the import's id."""
        preview = await self.create_preview(content)
        (await self.confirm_import(preview["id"], preview["podcasts"])).raise_for_status()
        return preview["id"]

    async def advance_import(self, import_id):
        return await self.send_request("POST", f"/imports/{import_id}/advance")

    async def skip_pending_podcasts(self, import_id):
        return await self.send_request("POST", f"/imports/{import_id}/skip-pending")

    async def finish_import(self, import_id):
        while True:
            summary = (await self.advance_import(import_id)).raise_for_status().json()["summary"]
            if summary["status"] == "completed":
                return summary

    async def import_file(self, content):
        return await self.finish_import(await self.start_import(content))

    async def undo_import(self, import_id):
        return await self.send_request("DELETE", f"/imports/{import_id}")

    async def list_import_ids(self):
        return [item["id"] for item in await fetch_all_items(self._client, "/imports", self._user)]

    async def list_unmatched_rows(self, import_id):
        return await fetch_all_items(self._client, f"/imports/{import_id}/unmatched", self._user)

    async def export_data(self, file_format):
        response = await self.send_request("GET", "/me/export", params={"format": file_format})
        return response.raise_for_status()

    async def list_logs(self):
        return (await self.export_data("json")).json()["logs"]

    async def list_logged_episode_ids(self):
        return sorted(log["episode_id"] for log in await self.list_logs())
