import pytest

from tests.support.app_store import BUNDLE_ID, MockAppStore


@pytest.fixture
def app_store(clock):
    return MockAppStore(clock)


@pytest.fixture
def settings(settings, app_store, tmp_path):
    certificate_path = tmp_path / "root.cer"
    certificate_path.write_bytes(app_store.root.der)
    return settings.model_copy(
        update={"app_store_root_certificate_path": certificate_path, "ios_bundle_id": BUNDLE_ID}
    )
