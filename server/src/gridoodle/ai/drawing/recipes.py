import tomllib
from functools import cache
from pathlib import Path
from typing import Annotated, Literal

import numpy as np
from pydantic import BaseModel, Field

from gridoodle.ai.drawing.composition import Composition
from gridoodle.ai.drawing.guides import Guide, is_guide_available
from gridoodle.ai.drawing.head_steps import FacePairStep, HeadwearStep
from gridoodle.ai.drawing.line_steps import LineStep, RepeatStep, RibbonStep
from gridoodle.ai.drawing.motif_steps import MAX_FIGURE_SIZE, ClusterStep, EndStep, FigureStep, ScatterStep
from gridoodle.ai.drawing.strokes import StrokeShape
from gridoodle.ai.drawing.targets import Setting, Target

RECIPE_DIRECTORY = Path(__file__).parent / "recipes"

# The more specific a setting is, the more a recipe made for it outranks a general one.
SETTING_WEIGHTS = {
    Setting.UPPER_LIP: 3.6,
    Setting.HEAD: 3.2,
    Setting.OBJECT: 3.2,
    Setting.ENCLOSURE: 2.8,
    Setting.FACE: 2.4,
    Setting.WATER: 1.7,
    Setting.NIGHT: 1.5,
    Setting.SKY: 1.5,
    Setting.FOLIAGE: 1.5,
    Setting.GROUND: 1.4,
    Setting.TOP: 1.3,
    Setting.PLAIN: 1.1,
    Setting.ANY: 1.0,
}
SECONDARY_SHAPE_WEIGHT = 0.6
OTHER_SHAPE_WEIGHT = 0.3
# A single figure represents a long open stroke poorly.
LONG_PATH_FIGURE_WEIGHT = 0.6

Step = Annotated[
    LineStep | RibbonStep | RepeatStep | FigureStep | EndStep | HeadwearStep | FacePairStep | ClusterStep | ScatterStep,
    Field(discriminator="type"),
]


class Recipe(BaseModel, extra="forbid"):
    """One kind of doodle: the strokes and settings that it suits, and the steps that draw it."""

    name: str
    # The stem of the recipe's file. Recipes of one family have a similar layout.
    family: str
    shapes: set[StrokeShape]
    secondary_shapes: set[StrokeShape] = set()
    direction: Literal["horizontal", "vertical"] | None = None
    settings: set[Setting]
    weight: float = 1
    guide: Guide = Guide.NONE
    is_behind_subject: bool = False
    steps: list[Step]

    def score_fit(self, target: Target) -> float:
        direction = "vertical" if target.stroke.is_vertical else "horizontal"
        if self.direction not in (None, direction) or not is_guide_available(self.guide, target):
            return 0
        setting_weight = max((SETTING_WEIGHTS[setting] for setting in self.settings & target.settings), default=0)
        shape_weight = OTHER_SHAPE_WEIGHT
        if target.stroke.shape in self.shapes:
            shape_weight = 1
        elif target.stroke.shape in self.secondary_shapes:
            shape_weight = SECONDARY_SHAPE_WEIGHT
        is_figure = isinstance(self.steps[0], FigureStep)
        is_long_path = target.stroke.loop is None and target.stroke.size.max() > MAX_FIGURE_SIZE * target.scene.unit
        size_weight = LONG_PATH_FIGURE_WEIGHT if is_figure and is_long_path else 1
        return self.weight * setting_weight * shape_weight * size_weight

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
