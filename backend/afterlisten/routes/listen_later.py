from fastapi import APIRouter

from afterlisten.routes.dependencies import TransactionDep
from afterlisten.schemas.common import Page
from afterlisten.schemas.episodes import EpisodeListItem
from afterlisten.schemas.fields import EpisodeId
from afterlisten.services import listen_later

router = APIRouter(prefix="/listen-later", tags=["listen later"])


@router.get("")
async def list_listen_later(
    transaction: TransactionDep, cursor: str | None = None
) -> Page[EpisodeListItem]:
    """The viewer's private list, most recently added first."""
    return await listen_later.list_episodes(transaction, cursor)


@router.put("/{episode_id}", status_code=204)
async def add_to_listen_later(transaction: TransactionDep, episode_id: EpisodeId) -> None:
    await listen_later.add_episode(transaction, episode_id)


@router.delete("/{episode_id}", status_code=204)
async def remove_from_listen_later(transaction: TransactionDep, episode_id: EpisodeId) -> None:
    await listen_later.remove_episode(transaction, episode_id)
