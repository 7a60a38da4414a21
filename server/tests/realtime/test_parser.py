import json
from types import SimpleNamespace
from uuid import UUID

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from gridoodle.realtime.parser import InvalidMessageError, parse_client_message
from tests.support.doodles import (
    TRANSFORM,
    build_add,
    build_ai_doodle,
    build_emoji,
    build_live_stroke,
    build_sticker,
    build_stroke,
    build_text,
)

PHOTO = SimpleNamespace(id=UUID(int=1))
FAMILY_EMOJI = "👩‍👩‍👧"

VALID_ITEMS = {
    "4000 points": build_stroke([(0, 0), (4096, 4096)] * 2000),
    "200 emoji sequences": build_text(FAMILY_EMOJI * 200),
    "emoji sequence": build_emoji(FAMILY_EMOJI),
    "flag": build_emoji("🇵🇹"),
    "keycap": build_emoji("1️⃣"),
    "skin tone": build_emoji("👍🏽"),
    "compact path": build_ai_doodle("M-1.5,2l3-4 5 6q1 2 3 4c1 2 3 4 5 6zm0 0L1 1 Z"),
}

INVALID_ITEMS = {
    "no point": build_stroke([]),
    "4001 points": build_stroke([(1, 1)] * 4001),
    "point off the grid": build_stroke([(0, 4097)]),
    "named color": build_stroke(color="red"),
    "color with a newline": build_stroke(color="#FFFFFF\n"),
    "201 graphemes": build_text("a" * 201),
    "blank text": build_text(" \n"),
    "NUL": build_text("a\x00"),
    "lone surrogate": build_text("a\ud83d"),
    "unbounded combining marks": build_text("a" + "\u0301" * 10_000),
    "two emoji": build_emoji("🎉🎉"),
    "letter as emoji": build_emoji("a"),
    "digit as emoji": build_emoji("1"),
    "sticker path": build_sticker(stickerId="../cat"),
    "NaN scale": build_sticker(transform=TRANSFORM | {"scale": float("nan")}),
    "no shape": build_ai_doodle(shape_count=0),
    "1001 shapes": build_ai_doodle(shape_count=1001),
    "path without a move": build_ai_doodle("l1 1"),
    "incomplete curve": build_ai_doodle("M0 0c1 2 3 4"),
    "huge coordinate": build_ai_doodle("M0 0l123456 1"),
    "long path": build_ai_doodle("M0 0" + "l1 1" * 20_000),
    "unknown type": {"type": "video"},
}

TEXT_WITH_SURROGATES = st.text(st.characters() | st.characters(categories=["Cs"]))
JSON_VALUES = st.recursive(
    st.none() | st.booleans() | st.integers() | st.floats() | TEXT_WITH_SURROGATES,
    lambda children: st.lists(children, max_size=3) | st.dictionaries(st.text(), children, max_size=3),
    max_leaves=5,
)


@st.composite
def mutate_valid_frame(draw):
    items = [build_stroke(), build_text(), build_emoji(), build_sticker(), build_ai_doodle()]
    message = draw(st.sampled_from([build_live_stroke(PHOTO), *(build_add(PHOTO, item) for item in items)]))
    message = json.loads(json.dumps(message))
    target = draw(st.sampled_from([message, message.get("data", message)]))
    target[draw(st.sampled_from(sorted(target)))] = draw(JSON_VALUES)
    return json.dumps(message)


@pytest.mark.parametrize("name", VALID_ITEMS)
def test_a_valid_item_is_parsed_unchanged(name):
    message = parse_client_message(json.dumps(build_add(PHOTO, VALID_ITEMS[name]))).root

    assert message.data.model_dump() == VALID_ITEMS[name]


@pytest.mark.parametrize("name", INVALID_ITEMS)
def test_an_invalid_item_is_refused_with_its_operation_id(name):
    with pytest.raises(InvalidMessageError) as raised:
        parse_client_message(json.dumps(build_add(PHOTO, INVALID_ITEMS[name], operationId=7)))

    assert raised.value.operation_id == 7


@pytest.mark.parametrize("frame", ["", "[]", "[" * 100_000, b"\xff", '{"operationId":true}'], ids=range(5))
def test_a_frame_that_is_no_operation_is_refused_without_an_id(frame):
    with pytest.raises(InvalidMessageError) as raised:
        parse_client_message(frame)

    assert raised.value.operation_id is None


@settings(max_examples=500, deadline=None, derandomize=True)
@given(st.text() | st.binary() | JSON_VALUES.map(json.dumps) | mutate_valid_frame())
def test_any_frame_is_refused_or_survives_a_round_trip(frame):
    try:
        message = parse_client_message(frame)
    except InvalidMessageError as error:
        description = error.to_response().model_dump_json()
        assert len(description) < 2000
    else:
        assert parse_client_message(message.model_dump_json()) == message
