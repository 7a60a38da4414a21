from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID, uuid4

from sqlalchemy import func, inspect, select

from gridoodle.ai.models import AiJob, AiJobState
from gridoodle.albums.invite_codes import generate_invite_code
from gridoodle.albums.models import Album, Membership
from gridoodle.auth.refresh_tokens import start_family
from gridoodle.auth.tokens import create_access_token
from gridoodle.context import AppContext
from gridoodle.doodles.models import DoodleItem
from gridoodle.links.models import DoodleLink, LinkGuest
from gridoodle.notifications.models import PushToken
from gridoodle.photos.models import Photo, PhotoSource
from gridoodle.users.models import User
from tests.support.api import create_auth_headers
from tests.support.database import count_rows, update_row
from tests.support.doodles import build_stroke
from tests.support.images import create_jpeg, decode_image


@dataclass(frozen=True)
class SignedInUser:
    """A user whose token is valid at the clock's current time."""

    id: UUID
    family_id: UUID
    context: AppContext

    @property
    def access_token(self):
        return create_access_token(
            self.context.settings, user_id=self.id, family_id=self.family_id, now=self.context.clock.now()
        )

    @property
    def headers(self):
        return create_auth_headers(self.access_token)


@dataclass(frozen=True)
class Factory:
    """Commits rows directly, bypassing the API's rules. Keyword arguments override column values."""

    context: AppContext

    async def add_rows(self, *rows):
        async with self.context.session_factory.begin() as session:
            for row in rows:
                session.add(row)
                await session.flush()

    async def reload(self, row):
        async with self.context.session_factory() as session:
            return await session.get(type(row), inspect(row).identity)

    async def create_user(self, name="Mia", *, is_premium=False, **columns):
        now = self.context.clock.now()
        defaults = {"google_subject": uuid4().hex, "email": f"{name.lower()}@example.com", "created_at": now}
        if is_premium:
            defaults |= {"premium_since": now, "premium_until": now + timedelta(days=365)}
        user = User(display_name=name, **defaults | columns)
        async with self.context.session_factory.begin() as session:
            session.add(user)
            await session.flush()
            family_id = start_family(session, user.id, now).family_id
        return SignedInUser(user.id, family_id, self.context)

    async def create_album(self, owner, *, members=(), **columns):
        now = self.context.clock.now()
        defaults = {
            "id": uuid4(),
            "title": "Lisbon",
            "invite_code": generate_invite_code(),
            "last_edit_at": now,
            "created_at": now,
        }
        album = Album(owner_id=owner.id, **defaults | columns)
        memberships = [
            Membership(
                album_id=album.id, user_id=user.id, color_index=index, joined_at=now + timedelta(microseconds=index)
            )
            for index, user in enumerate([owner, *members])
        ]
        await self.add_rows(album, *memberships)
        return album

    async def create_photo(self, album, user, *, content=None, **columns):
        content = content or create_jpeg()
        photo_id = columns.pop("id", uuid4())
        width, height = decode_image(content).size
        async with self.context.session_factory() as session:
            photo_count = await session.scalar(select(func.count()).where(Photo.album_id == album.id))
        keys = {f"{name}_key": f"photos/{photo_id}/{name}.jpg" for name in ("thumbnail", "preview", "original")}
        defaults = {
            "cell_index": photo_count,
            "source": PhotoSource.LIBRARY,
            "width": width,
            "height": height,
            "added_at": self.context.clock.now(),
        }
        photo = Photo(id=photo_id, album_id=album.id, added_by=user.id, **defaults | keys | columns)
        for key in filter(None, [photo.thumbnail_key, photo.preview_key, photo.original_key]):
            await self.context.storage.put_object(key, content, "image/jpeg")
        await self.add_rows(photo)
        return photo

    async def create_photos(self, album, user, count):
        return [await self.create_photo(album, user) for _ in range(count)]

    async def create_doodle(self, photo, author):
        author_columns = {"author_id": author.id, "updated_by": author.id}
        z = await count_rows(self.context, DoodleItem) + 1
        columns = {"data": build_stroke(), "z": z, "sequence": 0, "created_at": self.context.clock.now()}
        item = DoodleItem(id=uuid4(), album_id=photo.album_id, photo_id=photo.id, **author_columns, **columns)
        await self.add_rows(item)
        await update_row(self.context, Photo, photo.id, doodle_count=Photo.doodle_count + 1)
        return item

    async def create_ai_job(self, user):
        job = AiJob(
            id=uuid4(), user_id=user.id, trace_points="", state=AiJobState.DONE, created_at=self.context.clock.now()
        )
        await self.add_rows(job)
        return job

    async def create_push_token(self, user, token="ExponentPushToken[phone]"):
        now = self.context.clock.now()
        await self.add_rows(PushToken(token=token, user_id=user.id, family_id=user.family_id, registered_at=now))

    async def create_link(self, photo, creator, *, guests=()):
        now = self.context.clock.now()
        link = DoodleLink(id=uuid4(), photo_id=photo.id, created_by=creator.id, created_at=now)
        await self.add_rows(link, *(LinkGuest(link_id=link.id, user_id=guest.id, joined_at=now) for guest in guests))
        return link
