import cv2
import numpy as np
import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from gridoodle.ai.drawing.artwork import list_motif_names
from gridoodle.ai.drawing.encoding import encode_composition
from gridoodle.ai.drawing.recipes import load_recipes
from gridoodle.ai.drawing.strokes import classify_stroke
from gridoodle.ai.drawing.targets import find_target
from gridoodle.ai.variants import compose_variants, generate_variants
from tests.ai.rasterizer import list_polylines, rasterize_variant
from tests.ai.scenes import PHOTOS, get_scene, get_target
from tests.ai.strokes import CURVE_NAMES, create_stroke
from tests.vision.fake_detector import FakeDetector
from tests.vision.photos import SKY_BLUE, encode_photo


def draw_recipe(recipe_name, target):
    [recipe] = [recipe for recipe in load_recipes() if recipe.name == recipe_name]
    return encode_composition(recipe.compose(target, np.random.default_rng(0)))


def get_first_polyline(variant, fill):
    path = next(shape.path for shape in variant.shapes if shape.fill == fill)
    origin = np.array([variant.transform.x, variant.transform.y]) * (512, 384) / 4096
    return list_polylines(path, 384 / 4096, origin)[0]


@pytest.mark.parametrize(
    ("photo_name", "curve_name", "center", "size", "expected_recipe"),
    [
        ("person", "zigzag", (256, 90), (90, 35), "crown"),
        ("pet", "zigzag", (256, 105), (90, 35), "crown"),
        ("landscape", "arc", (256, 110), (300, 110), "rainbow"),
        ("pet", "circle", (256, 235), (230, 280), "sparkling-outline"),
        ("landscape", "circle", (90, 80), (90, 90), "sun"),
        ("landscape", "line", (256, 330), (380, 0), "flower-bed"),
        ("pet", "heart", (256, 210), (420, 340), "heart-frame"),
        ("night", "star", (256, 100), (100, 100), "star"),
        ("person", "circle", (256, 165), (150, 190), "sparkle-frame"),
        ("person", "wave", (256, 181), (50, 8), "moustache"),
        ("person and ball", "zigzag", (410, 280), (36, 20), "crown"),
        ("landscape", "scribble", (256, 320), (110, 70), "bouquet"),
        ("landscape", "line", (100, 300), (0, 130), "tall-flower"),
        ("white", "line", (256, 40), (420, 0), "bunting"),
    ],
)
def test_first_variant_matches_the_shape_and_the_setting(photo_name, curve_name, center, size, expected_recipe):
    target = get_target(photo_name, curve_name, center, size)

    assert next(iter(compose_variants(target, seed=1))) == expected_recipe


def test_crown_fits_the_head():
    crown = get_first_polyline(draw_recipe("crown", get_target("person", "zigzag", (270, 80), (40, 20))), "#FFD84D")

    assert [crown[:, 0].min(), crown[:, 0].max(), crown[:, 1].max()] == pytest.approx([218, 294, 107], abs=5)


def test_crown_tilts_with_the_head():
    target = get_target("tilted person", "zigzag", (275, 90), (90, 35))

    crown = get_first_polyline(draw_recipe("crown", target), "#FFD84D")

    moments = cv2.moments(crown)
    assert np.arctan2(2 * moments["mu11"], moments["mu20"] - moments["mu02"]) / 2 == pytest.approx(0.3, abs=0.03)


def test_head_at_the_top_edge_gets_a_crown_of_full_width():
    composition = next(iter(compose_variants(get_target("pet at top", "zigzag", (256, 14), (90, 20)), seed=1).values()))

    crown = get_first_polyline(encode_composition(composition), "#FFD84D")

    assert np.ptp(crown[:, 0]) > 85


def test_vertical_wave_becomes_steam():
    stroke = classify_stroke(create_stroke("wave", (256, 190), (160, 30), rotation=np.pi / 2))

    assert next(iter(compose_variants(find_target(get_scene("white"), stroke), seed=1))) == "steam"


def test_arc_that_opens_upward_is_not_a_rainbow():
    assert "rainbow" not in compose_variants(get_target("landscape", "arc", (256, 110), (300, -90)), seed=1)


def test_long_arc_is_traced_instead_of_becoming_a_figure():
    assert next(iter(compose_variants(get_target("night", "arc", (256, 170), (400, 120)), seed=1))) != "moon"


def test_stroke_above_a_group_adds_a_crown_to_every_head():
    variant = draw_recipe("crown", get_target("group", "zigzag", (256, 95), (280, 30)))

    painted, _ = rasterize_variant(variant, 512, 384)

    assert painted[100, [154, 256, 358]].all()


def test_ground_decoration_passes_behind_the_subject():
    variant = draw_recipe("flower-vine", get_target("person", "wave", (256, 320), (440, 40)))

    painted, _ = rasterize_variant(variant, 512, 384)

    assert [painted[:, 60:150].any(), painted[280:, 190:320].any(), painted[:, 360:450].any()] == [True, False, True]


@pytest.mark.parametrize(
    ("photo_name", "curve_name", "center", "size", "content_window"),
    [
        ("pet", "heart", (256, 210), (420, 340), np.s_[170:300, 210:300]),
        ("person and ball", "circle", (410, 307), (44, 44), np.s_[298:316, 401:419]),
        ("person and ball", "dot", (410, 307), (0, 0), np.s_[298:316, 401:419]),
    ],
)
def test_no_variant_hides_the_selected_content(photo_name, curve_name, center, size, content_window):
    compositions = compose_variants(get_target(photo_name, curve_name, center, size), seed=1)

    for composition in compositions.values():
        painted, _ = rasterize_variant(encode_composition(composition), 512, 384)
        assert not painted[content_window].any()


def test_decoration_drawn_on_the_subject_stays_in_front():
    variant = draw_recipe("flower-vine", get_target("person", "wave", (256, 320), (140, 20)))

    assert variant.subject_path is None


@pytest.mark.parametrize(("photo_name", "expected_ink"), [("white", "#3D2B4F"), ("night", "#FFFFFF")])
def test_ink_contrasts_with_the_photo(photo_name, expected_ink):
    variant = draw_recipe("paper-plane", get_target(photo_name, "line", (256, 200), (300, 0)))

    assert variant.shapes[0].stroke == expected_ink


@pytest.mark.parametrize(("photo_name", "expected_accent"), [("orange", "#FFA24C"), ("sea", "#7FD3FF")])
def test_accent_comes_from_the_photo(photo_name, expected_accent):
    variant = draw_recipe("gift", get_target(photo_name, "dot", (256, 64), (0, 0)))

    assert [shape.fill for shape in variant.shapes if shape.fill][2] == expected_accent


@pytest.mark.parametrize("recipe", load_recipes(), ids=lambda recipe: recipe.name)
def test_every_recipe_draws_a_compact_variant(recipe):
    if recipe.settings & {"head", "face", "upper_lip"} and recipe.guide == "none":
        target = get_target("person", "zigzag", (256, 90), (90, 35))
    elif recipe.guide in ("outline", "loop"):
        target = get_target("pet", "circle", (256, 225), (260, 280))
    elif recipe.guide == "area":
        target = get_target("landscape", "scribble", (256, 150), (160, 120))
    elif recipe.guide == "vertical":
        target = get_target("landscape", "line", (256, 220), (0, 200))
    else:
        target = get_target("landscape", "arc", (256, 150), (360, 90))

    assert len(draw_recipe(recipe.name, target).model_dump_json()) < 16_000


def test_recipes_use_exactly_the_motif_files():
    steps = [step.model_dump() for recipe in load_recipes() for step in recipe.steps]

    used_names = {name for step in steps for name in step.get("motifs", [step.get("motif")])} - {None}

    assert used_names == set(list_motif_names())


def test_same_seed_gives_the_same_variants():
    arguments = FakeDetector(), encode_photo(SKY_BLUE), [(500, 2000), (3500, 1500)], 7

    assert generate_variants(*arguments) == generate_variants(*arguments)


@pytest.mark.parametrize("size", [(1, 1), (44, 2048), (2048, 44)])
@pytest.mark.parametrize("points", [[(0, 0)], [(0, 0), (4096, 4096)], [(0, 4096), (4096, 4096)] * 2000])
def test_extreme_photo_sizes_and_strokes_give_three_variants(size, points):
    assert len(generate_variants(FakeDetector(), encode_photo("gray", size=size), points, 0)) == 3


fractions = st.tuples(st.floats(0, 1), st.floats(0, 1))
shaped_strokes = st.builds(
    create_stroke, st.sampled_from(CURVE_NAMES), fractions, fractions, st.integers(0, 99), st.floats(-3.2, 3.2)
)
random_strokes = st.lists(fractions, min_size=1, max_size=12).map(np.array)


@settings(max_examples=40, deadline=None, derandomize=True, database=None)
@given(st.sampled_from(list(PHOTOS)), shaped_strokes | random_strokes, st.integers(0, 99))
def test_any_stroke_gives_three_variants_inside_the_frame_and_off_the_eyes(photo_name, points, seed):
    scene = get_scene(photo_name)
    target = find_target(scene, classify_stroke(np.clip(points, 0, 1) * scene.size))

    compositions = compose_variants(target, seed)

    assert len(compositions) == 3
    for composition in compositions.values():
        painted, outside_count = rasterize_variant(encode_composition(composition), *scene.size.astype(int))
        assert painted.any()
        assert outside_count == 0
        assert not (painted & scene.eyes).any()
