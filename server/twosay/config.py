import re
from ipaddress import ip_network
from pathlib import Path
from typing import Annotated, Literal, TypeVar

from pydantic import (
    BeforeValidator,
    Field,
    FilePath,
    HttpUrl,
    IPvAnyNetwork,
    SecretStr,
    ValidationInfo,
    field_validator,
)
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict

ItemT = TypeVar("ItemT")

APP_ID_FIELDS_BY_KEY_FIELD = {
    "app_store_root_certificate_path": "ios_bundle_id",
    "play_service_account_path": "android_package_name",
}


def _split_list(value: object) -> object:
    """Reads a comma-separated variable. The brackets and quotes of a JSON array are ignored."""
    return re.findall(r'[^\s,"\[\]]+', value) if isinstance(value, str) else value


SettingList = Annotated[list[ItemT], NoDecode, BeforeValidator(_split_list)]


class DatabaseSettings(BaseSettings):
    """The subset of settings that maintenance commands need."""

    model_config = SettingsConfigDict(
        env_prefix="TWOSAY_", env_ignore_empty=True, hide_input_in_errors=True
    )

    database_url: str = Field(pattern=r"^postgres(ql)?://", repr=False)
    database_pool_size: int = Field(default=20, ge=1)


class Settings(DatabaseSettings):
    token_secret: SecretStr = Field(min_length=32)
    public_url: HttpUrl

    host: str = "127.0.0.1"
    port: int = Field(default=8000, ge=0, le=65_535)
    # Only these peers may name the client in X-Forwarded-For.
    trusted_proxies: SettingList[IPvAnyNetwork] = [ip_network("127.0.0.1"), ip_network("::1")]
    redis_url: str | None = Field(default=None, pattern=r"^(rediss?|unix)://", repr=False)
    log_level: Literal["info", "warning", "error"] = "info"

    smtp_host: str
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    smtp_sender: str

    photo_directory: Path = Field(
        default_factory=lambda: Path.home() / ".local/share/twosay/photos"
    )

    # Shown on the terms and privacy pages. The address defaults to that of `smtp_sender`.
    operator_name: str = "Twosay"
    operator_email: str | None = None

    # A sign-in provider or store is disabled until its settings are present.
    ios_bundle_id: str | None = None
    android_package_name: str | None = None
    google_client_ids: SettingList[str] = []
    app_store_root_certificate_path: FilePath | None = None
    app_store_allow_sandbox: bool = False
    play_service_account_path: FilePath | None = None
    apple_jwks_url: str = "https://appleid.apple.com/auth/keys"
    google_jwks_url: str = "https://www.googleapis.com/oauth2/v3/certs"
    play_api_url: str = "https://androidpublisher.googleapis.com/androidpublisher/v3"

    # Mobile carriers put many users behind one address, so these exceed the per-user limits.
    code_sends_per_ip_per_hour: int = 60
    failed_sign_ins_per_ip_per_hour: int = 100
    platform_sign_ins_per_ip_per_hour: int = 300
    wrong_invitation_codes_per_ip_per_hour: int = 50
    partner_texts_per_user_per_hour: int = 120

    @field_validator(*APP_ID_FIELDS_BY_KEY_FIELD)
    @classmethod
    def require_app_id(cls, key_path: Path | None, info: ValidationInfo) -> Path | None:
        app_id_field = APP_ID_FIELDS_BY_KEY_FIELD[str(info.field_name)]
        if key_path and not info.data.get(app_id_field):
            raise ValueError(f"requires TWOSAY_{app_id_field.upper()}")
        return key_path
