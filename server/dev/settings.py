import socket
from pathlib import Path

import psutil
from pydantic import DirectoryPath
from pydantic_settings import BaseSettings, SettingsConfigDict
from sqlalchemy import make_url

from dev.database import DEFAULT_DATABASE_URL

SERVER_DIRECTORY = Path(__file__).parents[1]
MODEL_DIRECTORY = SERVER_DIRECTORY.parent / "node_modules" / "@mediapipe"


class DevSettings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True)

    database_url: str = DEFAULT_DATABASE_URL
    # The dev entry signs anyone in, so it is not reachable from the network unless API_HOST says so.
    api_host: str = "127.0.0.1"
    # 0 lets the operating system choose a free port.
    api_port: int = 8000
    public_url: str | None = None
    dev_data_directory: Path = SERVER_DIRECTORY / ".dev-data"
    dev_photo_directory: DirectoryPath | None = None
    dev_seed: bool = True
    # Use a new database on DATABASE_URL's server and a new data directory, and delete both on exit.
    dev_temporary: bool = False
    segmentation_model_path: Path = MODEL_DIRECTORY / "selfie_segmentation" / "selfie_segmentation.tflite"
    face_model_path: Path = MODEL_DIRECTORY / "face_detection" / "face_detection_full_range.tflite"

    def get_public_url(self, port: int) -> str:
        host = find_lan_address() if self.api_host == "0.0.0.0" else self.api_host
        return self.public_url or f"http://{host}:{port}"

    def get_object_directory(self) -> Path:
        """Each database has its own directory, because the daily sweep deletes objects that no row references."""
        return self.dev_data_directory / str(make_url(self.database_url).database)


def find_lan_address() -> str:
    addresses = (
        address.address
        for interface_addresses in psutil.net_if_addrs().values()
        for address in interface_addresses
        if address.family == socket.AF_INET and not address.address.startswith(("127.", "169.254."))
    )
    return next(addresses, "127.0.0.1")
