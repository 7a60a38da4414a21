from itertools import count
from uuid import uuid4

from gridoodle.doodles.points import encode_points

FREE_COLOR = "#FF7AAE"
PREMIUM_COLOR = "#00AA55"
TRANSFORM = {"x": 2048, "y": 2048, "scale": 1.0, "rotation": 0.0}

_operation_ids = count(1)


def build_stroke(points=((10, 20), (30, 40)), **fields):
    return {"type": "stroke", "color": FREE_COLOR, "width": 24, "points": encode_points(points), **fields}


def build_text(text="Hello", **fields):
    style = {"color": FREE_COLOR, "font": "marker", "hasBackground": False, "transform": TRANSFORM}
    return {"type": "text", "text": text, **style, **fields}


def build_emoji(emoji="🎉", **fields):
    return {"type": "emoji", "emoji": emoji, "transform": TRANSFORM, **fields}


def build_sticker(**fields):
    return {"type": "sticker", "stickerId": "party-hat", "transform": TRANSFORM, **fields}


def build_ai_doodle(path="M0 0l10 10z", shape_count=1):
    shape = {"path": path, "fill": None, "stroke": FREE_COLOR, "strokeWidth": 8, "isBehindSubject": False}
    return {"type": "ai", "shapes": [shape] * shape_count, "subjectPath": None, "transform": TRANSFORM}


def build_add(photo, data=None, **fields):
    item = {"id": str(uuid4()), "photoId": str(photo.id), "data": data or build_stroke()}
    return {"type": "doodle.add", "operationId": next(_operation_ids), **item, **fields}


def build_update(item_id, data):
    return {"type": "doodle.update", "operationId": next(_operation_ids), "id": item_id, "data": data}


def build_delete(item_id):
    return {"type": "doodle.delete", "operationId": next(_operation_ids), "id": item_id}


def build_live_stroke(photo, **fields):
    style = {"color": FREE_COLOR, "width": 24, "offset": 0, "points": encode_points([(10, 20)])}
    return {"type": "stroke.live", "id": str(uuid4()), "photoId": str(photo.id), **style, **fields}
