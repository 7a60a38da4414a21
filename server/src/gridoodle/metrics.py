"""Prometheus metrics. `gridoodle serve` exposes them on METRICS_PORT, and never on the API's port."""

from prometheus_client import Counter, Gauge, Histogram

HTTP_REQUEST_SECONDS = Histogram(
    "gridoodle_http_request_duration_seconds", "HTTP requests by route template.", ["method", "route", "status"]
)
OPEN_SOCKETS = Gauge("gridoodle_open_sockets", "Open WebSocket connections.")
WRITER_BATCH_SIZE = Histogram(
    "gridoodle_writer_batch_size", "Doodle operations in a transaction.", buckets=(1, 2, 5, 10, 20, 50, 100, 200, 500)
)
WRITER_BATCH_SECONDS = Histogram("gridoodle_writer_batch_duration_seconds", "Duration of a doodle transaction.")
WRITER_FAILURES = Counter("gridoodle_writer_failures", "Doodle transactions that did not commit.")
JOB_SECONDS = Histogram(
    "gridoodle_job_duration_seconds", "Scheduled and AI jobs.", ["name"], buckets=(0.1, 0.5, 1, 5, 15, 60, 300, 3600)
)
JOB_FAILURES = Counter("gridoodle_job_failures", "Scheduled and AI jobs that raised an exception.", ["name"])
