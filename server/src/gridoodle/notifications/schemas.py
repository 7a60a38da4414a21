from pydantic import Field

from gridoodle.schemas import ApiModel


class PushTokenRequest(ApiModel):
    token: str = Field(pattern=r"^[!-~]{1,256}$", description="The device's Expo push token.")
