import asyncio
from dataclasses import dataclass, field

from sqlalchemy.ext.asyncio import AsyncEngine

from gridoodle.backends import Backends
from gridoodle.clock import Clock
from gridoodle.database import SessionFactory, create_engine, create_session_factory
from gridoodle.priority import PriorityGate
from gridoodle.settings import Settings
from gridoodle.storage.base import ObjectStorage


@dataclass(frozen=True)
class AppContext:
    """The objects that live as long as the process, shared by requests, sockets and jobs."""

    settings: Settings
    backends: Backends
    engine: AsyncEngine
    session_factory: SessionFactory
    writer_gate: PriorityGate = field(default_factory=PriorityGate)
    upload_lock: asyncio.Lock = field(default_factory=asyncio.Lock)

    @property
    def clock(self) -> Clock:
        return self.backends.clock

    @property
    def storage(self) -> ObjectStorage:
        return self.backends.storage


def create_context(settings: Settings, backends: Backends) -> AppContext:
    engine = create_engine(settings.database_url)
    return AppContext(settings, backends, engine, create_session_factory(engine))
