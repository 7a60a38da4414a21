from dataclasses import dataclass

from gridoodle.auth.google import GoogleClient
from gridoodle.clock import Clock
from gridoodle.storage.base import ObjectStorage


@dataclass(frozen=True, kw_only=True)
class Backends:
    """Everything outside the process except PostgreSQL. Each entry point passes its own implementations."""

    clock: Clock
    storage: ObjectStorage
    google: GoogleClient
