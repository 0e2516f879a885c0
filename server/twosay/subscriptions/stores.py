from cryptography import x509

from twosay.config import Settings
from twosay.models.subscription import Store
from twosay.subscriptions.app_store import AppStoreVerifier
from twosay.subscriptions.play_store import PlayStoreVerifier, ServiceAccount
from twosay.subscriptions.verifier import PurchaseVerifier


def create_purchase_verifiers(settings: Settings) -> dict[Store, PurchaseVerifier]:
    """A store whose key file is not configured has no verifier."""
    verifiers: dict[Store, PurchaseVerifier] = {}
    if certificate_path := settings.app_store_root_certificate_path:
        if settings.ios_bundle_id is None:
            raise ValueError("TWOSAY_APP_STORE_ROOT_CERTIFICATE_PATH requires TWOSAY_IOS_BUNDLE_ID")
        verifiers[Store.APP_STORE] = AppStoreVerifier(
            root_certificate=x509.load_der_x509_certificate(certificate_path.read_bytes()),
            bundle_id=settings.ios_bundle_id,
            is_sandbox_allowed=settings.app_store_allow_sandbox,
        )
    if service_account_path := settings.play_service_account_path:
        if settings.android_package_name is None:
            raise ValueError(
                "TWOSAY_PLAY_SERVICE_ACCOUNT_PATH requires TWOSAY_ANDROID_PACKAGE_NAME"
            )
        verifiers[Store.PLAY_STORE] = PlayStoreVerifier(
            service_account=ServiceAccount.model_validate_json(service_account_path.read_bytes()),
            package_name=settings.android_package_name,
            api_url=settings.play_api_url,
        )
    return verifiers
