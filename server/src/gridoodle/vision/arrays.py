"""Array aliases. Images are indexed [y, x]; a point is [x, y], and a polyline is an N x 2 array of points."""

import numpy as np
from numpy.typing import NDArray

RgbImage = NDArray[np.uint8]
Mask = NDArray[np.bool_]
FloatArray = NDArray[np.float64]
