import json
import re

from dev.settings import SERVER_DIRECTORY


def test_image_has_the_model_versions_that_the_tests_use():
    packages = json.loads((SERVER_DIRECTORY.parent / "package-lock.json").read_text())["packages"]
    names = ("@mediapipe/face_detection", "@mediapipe/selfie_segmentation")

    image_versions = dict(re.findall(r"(@mediapipe/\w+)@([\d.]+)", (SERVER_DIRECTORY / "Dockerfile").read_text()))

    assert image_versions == {name: packages[f"node_modules/{name}"]["version"] for name in names}
