"""Rasterizes a doodle item from its wire format, independently of the generator's own geometry code."""

import cv2
import numpy as np
import svgelements

MARGIN = 40


def rasterize_variant(variant, width, height):
    """Return the painted pixels of a `width` x `height` photo, and the number of painted pixels outside it."""
    grid_scale = np.array([width, height]) / 4096
    origin = (variant.transform.x, variant.transform.y) * grid_scale + MARGIN
    length_scale = min(width, height) / 4096
    canvas_shape = (height + 2 * MARGIN, width + 2 * MARGIN)
    subject = np.zeros(canvas_shape, np.uint8)
    if variant.subject_path:
        cv2.fillPoly(subject, list_polylines(variant.subject_path, grid_scale, MARGIN), 1)
    front, behind = np.zeros((2, *canvas_shape), np.uint8)
    for shape in variant.shapes:
        pixels = behind if shape.is_behind_subject else front
        polylines = list_polylines(shape.path, length_scale, origin)
        if shape.fill:
            cv2.fillPoly(pixels, polylines, 1)
        if shape.stroke:
            cv2.polylines(pixels, polylines, False, 1, max(1, int(shape.stroke_width * length_scale)))
    painted = (front | behind & ~subject) > 0
    inside = painted[MARGIN:-MARGIN, MARGIN:-MARGIN]
    return inside, painted.sum() - inside.sum()


def list_polylines(path, scale, origin):
    polylines = []
    for segment in svgelements.Path(path):
        if isinstance(segment, svgelements.Move):
            polylines.append([])
        else:
            polylines[-1].extend(segment.npoint(np.linspace(0, 1, 6)))
    return [np.floor(np.array(points) * scale + origin).astype(np.int32) for points in polylines]
