from cryptography import x509

from twosay.config import Settings
from twosay.models.subscription import Store
from twosay.subscriptions.app_store import AppStoreVerifier
from twosay.subscriptions.play_store import PlayStoreVerifier, ServiceAccount
from twosay.subscriptions.verifier import PurchaseVerifier


def create_purchase_verifiers(settings: Settings) -> dict[Store, PurchaseVerifier]:
    """A store whose key file is not configured has no verifier."""
    verifiers: dict[Store, PurchaseVerifier] = {}
    if settings.ios_bundle_id and (certificate_path := settings.app_store_root_certificate_path):
        verifiers[Store.APP_STORE] = AppStoreVerifier(
            root_certificate=x509.load_der_x509_certificate(certificate_path.read_bytes()),
            bundle_id=settings.ios_bundle_id,
            is_sandbox_allowed=settings.app_store_allow_sandbox,
        )
    if settings.android_package_name and (key_path := settings.play_service_account_path):
        verifiers[Store.PLAY_STORE] = PlayStoreVerifier(
            service_account=ServiceAccount.model_validate_json(key_path.read_bytes()),
            package_name=settings.android_package_name,
            api_url=settings.play_api_url,
        )
    return verifiers
