import tomllib
from functools import cache
from pathlib import Path
from typing import Annotated

import numpy as np
from pydantic import BaseModel, Field

from gridoodle.ai.drawing.composition import Composition
from gridoodle.ai.drawing.guides import Guide, is_guide_available
from gridoodle.ai.drawing.line_steps import LineStep, RepeatStep, RibbonStep
from gridoodle.ai.drawing.motif_steps import EndStep, FacePairStep, FigureStep, HeadwearStep, ScatterStep
from gridoodle.ai.drawing.strokes import StrokeShape
from gridoodle.ai.drawing.targets import Setting, Target

RECIPE_DIRECTORY = Path(__file__).parent / "recipes"

# The more specific a setting is, the more a recipe made for it outranks a general one.
SETTING_WEIGHTS = {
    Setting.HEAD: 3.2,
    Setting.OBJECT: 3.0,
    Setting.FACE: 2.6,
    Setting.LARGE_LOOP: 2.3,
    Setting.WATER: 1.7,
    Setting.NIGHT: 1.5,
    Setting.SKY: 1.5,
    Setting.FOLIAGE: 1.5,
    Setting.PLAIN: 1.1,
    Setting.ANY: 1.0,
}
SECONDARY_SHAPE_WEIGHT = 0.68
OTHER_SHAPE_WEIGHT = 0.3

Step = Annotated[
    LineStep | RibbonStep | RepeatStep | FigureStep | EndStep | HeadwearStep | FacePairStep | ScatterStep,
    Field(discriminator="type"),
]


class Recipe(BaseModel, extra="forbid"):
    """One kind of doodle: the strokes and settings that it suits, and the steps that draw it."""

    name: str
    # The stem of the recipe's file. Recipes of one family have a similar layout.
    family: str
    shapes: set[StrokeShape]
    secondary_shapes: set[StrokeShape] = set()
    settings: set[Setting]
    weight: float = 1
    guide: Guide = Guide.NONE
    is_behind_subject: bool = False
    steps: list[Step]

    def score_fit(self, target: Target) -> float:
        if not is_guide_available(self.guide, target):
            return 0
        setting_weight = max((SETTING_WEIGHTS[setting] for setting in self.settings & target.settings), default=0)
        shape_weight = OTHER_SHAPE_WEIGHT
        if target.stroke.shape in self.shapes:
            shape_weight = 1
        elif target.stroke.shape in self.secondary_shapes:
            shape_weight = SECONDARY_SHAPE_WEIGHT
        return self.weight * setting_weight * shape_weight

    def compose(self, target: Target, random: np.random.Generator) -> Composition | None:
        composition = Composition(target, self.guide, self.is_behind_subject, random)
        return composition if all(step.draw(composition) for step in self.steps) else None


@cache
def load_recipes() -> list[Recipe]:
    return [
        Recipe.model_validate({"name": name, "family": path.stem, **fields})
        for path in sorted(RECIPE_DIRECTORY.glob("*.toml"))
        for name, fields in tomllib.loads(path.read_text()).items()
    ]
