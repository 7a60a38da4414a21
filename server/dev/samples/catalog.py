"""The sample photos: five photographs that ship in scikit-image's wheel, and scenes drawn in code.

| Name | Credit | Licence |
|---|---|---|
| cat | Stefan van der Walt | CC0 |
| coffee | Rachel Michetti, courtesy of Pikolo Espresso Bar | CC0 |
| astronaut | NASA, portrait of Eileen Collins | Public domain |
| galaxies | NASA, Hubble eXtreme Deep Field | Public domain |
| rocket | SpaceX | Public domain |
"""

from collections.abc import Callable
from dataclasses import dataclass
from functools import cached_property, partial
from importlib.metadata import distribution
from pathlib import Path

from dev.samples import coast_scenes, inland_scenes
from dev.samples.painter import Painter
from gridoodle.photos.images import ORIGINAL_QUALITY, PreviewImages, encode_jpeg, normalize_preview

PHOTO_SUFFIXES = {".jpg", ".jpeg", ".png", ".webp", ".avif"}
PHOTOGRAPHS = {
    "cat": "chelsea.png",
    "coffee": "coffee.png",
    "astronaut": "astronaut.png",
    "galaxies": "hubble_deep_field.jpg",
    "rocket": "rocket.jpg",
}
SCENES = {
    "lake": inland_scenes.paint_lake,
    "campsite": inland_scenes.paint_campsite,
    "aurora": inland_scenes.paint_aurora,
    "balloons": inland_scenes.paint_balloons,
    "desert": inland_scenes.paint_desert,
    "tulips": inland_scenes.paint_tulips,
    "beach": coast_scenes.paint_beach,
    "sailboat": coast_scenes.paint_sailboat,
    "lighthouse": coast_scenes.paint_lighthouse,
    "city": coast_scenes.paint_city,
    "harbor": coast_scenes.paint_harbor,
    "ice-cream": coast_scenes.paint_ice_cream,
}


@dataclass
class Sample:
    name: str
    read_content: Callable[[], bytes]

    @cached_property
    def images(self) -> PreviewImages:
        return normalize_preview(self.read_content())


def render_scene(paint: Callable[[], Painter]) -> bytes:
    return encode_jpeg(paint().render_image(), ORIGINAL_QUALITY).content


def list_samples(photo_directory: Path | None) -> list[Sample]:
    """List the photos in `photo_directory`, or the built-in samples. No image is read or drawn until it is used."""
    if photo_directory is not None:
        paths = sorted(path for path in photo_directory.iterdir() if path.suffix.lower() in PHOTO_SUFFIXES)
        return [Sample(f"photo-{index}", path.read_bytes) for index, path in enumerate(paths)]
    data_directory = Path(str(distribution("scikit-image").locate_file("skimage/data")))
    photographs = [Sample(name, (data_directory / file_name).read_bytes) for name, file_name in PHOTOGRAPHS.items()]
    return photographs + [Sample(name, partial(render_scene, paint)) for name, paint in SCENES.items()]
