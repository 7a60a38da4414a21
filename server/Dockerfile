# Build from this directory: docker build --tag gridoodle .

# The vision models are files of two npm packages. Keep the versions equal to those in ../package-lock.json.
FROM node:24-slim AS models
WORKDIR /models
RUN npm install --ignore-scripts --no-save \
    @mediapipe/face_detection@0.4.1657300184 \
    @mediapipe/selfie_segmentation@0.1.1675465747

FROM python:3.13-slim AS build
RUN pip install --no-cache-dir "poetry>=2,<3" && python -m venv /opt/gridoodle
ENV VIRTUAL_ENV=/opt/gridoodle
WORKDIR /build
COPY pyproject.toml poetry.lock ./
RUN poetry install --only main --no-root --compile --no-interaction
COPY src src
RUN poetry build --format wheel && /opt/gridoodle/bin/pip install --no-index --no-deps dist/*.whl

FROM python:3.13-slim
COPY --from=build /opt/gridoodle /opt/gridoodle
COPY --from=models \
    /models/node_modules/@mediapipe/face_detection/face_detection_full_range.tflite \
    /models/node_modules/@mediapipe/selfie_segmentation/selfie_segmentation.tflite \
    /opt/models/
ENV PATH=/opt/gridoodle/bin:$PATH \
    API_HOST=0.0.0.0 \
    API_PORT=8000 \
    FACE_MODEL_PATH=/opt/models/face_detection_full_range.tflite \
    SEGMENTATION_MODEL_PATH=/opt/models/selfie_segmentation.tflite
RUN useradd --uid 10001 --no-create-home gridoodle
USER 10001
EXPOSE 8000
HEALTHCHECK --start-period=30s \
    CMD ["python", "-c", "import os, urllib.request; urllib.request.urlopen(f'http://127.0.0.1:{os.environ[\"API_PORT\"]}/health')"]
ENTRYPOINT ["gridoodle"]
CMD ["serve"]
