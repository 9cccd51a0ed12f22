"""The app requests these routes in parallel with the episode itself, so an episode that is not
cached yet has an empty result instead of a 404."""

from fastapi import APIRouter

from afterlisten.routes.dependencies import SessionReaderDep, TransactionDep
from afterlisten.schemas.common import Page
from afterlisten.schemas.fields import EpisodeId
from afterlisten.schemas.log_entries import EpisodeReview
from afterlisten.schemas.ratings import EpisodeSummary
from afterlisten.services import episodes

router = APIRouter(prefix="/episodes/{episode_id}", tags=["episodes"])


@router.get("/summary")
async def get_episode_summary(reader: SessionReaderDep, episode_id: EpisodeId) -> EpisodeSummary:
    """The ratings of all users, and the average among the users that the viewer follows."""
    return await episodes.get_summary(reader, episode_id)


@router.get("/reviews")
async def list_episode_reviews(
    transaction: TransactionDep, episode_id: EpisodeId, cursor: str | None = None
) -> Page[EpisodeReview]:
    """Reviews by followed users, then by all others, each newest first. Excludes the viewer's."""
    return await episodes.list_reviews(transaction, episode_id, cursor)
