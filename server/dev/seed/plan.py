"""The seeded accounts and albums."""

from dataclasses import dataclass
from datetime import timedelta

LOGINS = {"mia": "Mia", "jun": "Jun", "sam": "Sam", "kai": "Kai", "noor": "Noor"}
PREMIUM_SUBJECT = "mia"


@dataclass(frozen=True)
class AlbumPlan:
    title: str
    # The first member owns the album. Members add the photos in turn.
    members: list[str]
    sample_names: list[str]
    idle_duration: timedelta
    # Dates the photos to the days of last week, which gives each member a poster.
    is_from_last_week: bool = False
    # These people hold a doodle link to the first photo.
    guests: tuple[str, ...] = ()


ALBUMS = [
    AlbumPlan(
        "Coast road",
        ["mia", "jun", "sam", "kai"],
        ["beach", "harbor", "sailboat", "ice-cream", "lighthouse"],
        timedelta(minutes=2),
    ),
    AlbumPlan("Space camp", ["jun", "mia", "sam"], ["rocket", "astronaut", "galaxies", "aurora"], timedelta(hours=3)),
    AlbumPlan(
        "Our best week",
        ["mia", "jun"],
        ["cat", "balloons", "coffee", "city", "lake", "tulips", "ice-cream", "campsite", "sailboat"],
        timedelta(hours=20),
        is_from_last_week=True,
    ),
    AlbumPlan(
        "Desert run", ["kai", "sam"], ["desert", "campsite", "balloons"], timedelta(days=16), guests=("mia", "jun")
    ),
    # No member is premium, so after 40 idle days it expires in 5.
    AlbumPlan("Slow Sundays", ["sam", "jun", "kai"], ["coffee", "cat", "tulips"], timedelta(days=40)),
]
