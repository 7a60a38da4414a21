"""From a photo and one stroke to the variants of an AI doodle. Runs in the worker process."""

import numpy as np

from gridoodle.ai.drawing.artwork import list_motif_names, load_motif
from gridoodle.ai.drawing.composition import Composition
from gridoodle.ai.drawing.encoding import encode_composition
from gridoodle.ai.drawing.recipes import load_recipes
from gridoodle.ai.drawing.strokes import classify_stroke
from gridoodle.ai.drawing.targets import Target, find_target
from gridoodle.doodles.data import AiData
from gridoodle.doodles.points import GRID_SIZE, Point
from gridoodle.vision.detector import Detector
from gridoodle.vision.image import MIN_EDGE, decode_for_analysis
from gridoodle.vision.scene import analyze_scene

VARIANT_COUNT = 3
SAME_FAMILY_PENALTY = 0.7
# Varies the choice among recipes that fit about equally well, so that repeating a stroke gives new results.
SCORE_NOISE = 0.07


def generate_variants(detector: Detector, image_content: bytes, points: list[Point], seed: int) -> list[AiData]:
    scene = analyze_scene(decode_for_analysis(image_content), detector)
    target = find_target(scene, classify_stroke(np.array(points) / GRID_SIZE * scene.size))
    return [encode_composition(composition) for composition in compose_variants(target, seed).values()]


def compose_variants(target: Target, seed: int) -> dict[str, Composition]:
    """Return the compositions of the best VARIANT_COUNT recipes that fit into the photo, by name, best first."""
    random = np.random.default_rng(seed)
    recipes = load_recipes()
    scores = np.array([recipe.score_fit(target) for recipe in recipes])
    scores *= 1 + random.uniform(-SCORE_NOISE, SCORE_NOISE, len(recipes))
    compositions: dict[str, Composition] = {}
    while len(compositions) < VARIANT_COUNT:
        if not scores.any():
            raise ValueError(f"Only {len(compositions)} of {VARIANT_COUNT} recipes fit into the photo")
        index = int(scores.argmax())
        scores[index] = 0
        if composition := recipes[index].compose(target, random):
            compositions[recipes[index].name] = composition
            scores[[recipe.family == recipes[index].family for recipe in recipes]] *= SAME_FAMILY_PENALTY
    return compositions


def preload_generator(detector: Detector) -> None:
    """Fill the caches of recipes, motifs and models."""
    load_recipes()
    for name in list_motif_names():
        load_motif(name)
    analyze_scene(np.zeros((MIN_EDGE, MIN_EDGE, 3), np.uint8), detector)
