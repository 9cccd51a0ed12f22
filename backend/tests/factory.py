"""Inserts rows directly, so that a test sets up its state without calling other routes."""

from dataclasses import dataclass
from datetime import UTC, date, datetime
from itertools import count
from uuid import UUID

from sqlalchemy import insert

from afterlisten.db.models.accounts import Account, DeviceSession, Profile
from afterlisten.db.models.catalog import Episode, Podcast
from afterlisten.db.models.community import Report
from afterlisten.db.models.logs import Log
from afterlisten.db.models.social import Block, Follow
from afterlisten.services.sessions import SessionClaims, encode_session_token


@dataclass(frozen=True)
class SignedInUser:
    id: UUID
    session_id: UUID
    headers: dict[str, str]


class Factory:
    def __init__(self, connection, settings):
        self._connection = connection
        self._settings = settings
        self._sequence = count(1)

    async def insert_row(self, model, **values):
        result = await self._connection.execute(insert(model).returning(model), values)
        return result.one()

    async def create_account(self):
        """Create a signed-in account that has no profile."""
        account = await self.insert_row(Account, google_subject=f"subject-{next(self._sequence)}")
        return await self.create_session(account)

    async def create_session(self, account):
        session = await self.insert_row(DeviceSession, user_id=account.id)
        claims = SessionClaims(user_id=account.id, session_id=session.id)
        token = encode_session_token(claims, self._settings.session_secret)
        return SignedInUser(account.id, session.id, {"Authorization": f"Bearer {token}"})

    async def create_user(self, **values):
        user = await self.create_account()
        defaults = {"handle": f"user_{next(self._sequence)}", "display_name": "Test User"}
        await self.insert_row(Profile, id=user.id, **defaults | values)
        return user

    async def create_podcast(self, **values):
        podcast_id = next(self._sequence)
        defaults = {
            "id": podcast_id,
            "title": f"Podcast {podcast_id}",
            "author": "Test Author",
            "episodes_checked_at": datetime.now(UTC),
        }
        return await self.insert_row(Podcast, **defaults | values)

    async def create_episode(self, podcast=None, **values):
        podcast = podcast or await self.create_podcast()
        episode_id = 10**10 + next(self._sequence)
        defaults = {
            "id": episode_id,
            "title": f"Episode {episode_id}",
            "published_at": datetime.now(UTC),
        }
        return await self.insert_row(Episode, podcast_id=podcast.id, **defaults | values)

    async def create_log(self, user, episode=None, **values):
        episode = episode or await self.create_episode()
        defaults = {"listened_on": date(2026, 6, 1), "posted_at": datetime.now(UTC)}
        return await self.insert_row(
            Log, user_id=user.id, episode_id=episode.id, **defaults | values
        )

    async def create_follow(self, follower, followee, **values):
        return await self.insert_row(
            Follow, follower_id=follower.id, followee_id=followee.id, **values
        )

    async def create_block(self, blocker, blocked):
        return await self.insert_row(Block, blocker_id=blocker.id, blocked_id=blocked.id)

    async def create_report(self, reporter, user, **values):
        defaults = {"reason": "spam", "reported_text": "Buy coins"}
        return await self.insert_row(
            Report, reporter_id=reporter.id, user_id=user.id, **defaults | values
        )
