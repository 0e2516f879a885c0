import socket
from types import SimpleNamespace

import psutil
import pytest

from dev.app import build_local_url


@pytest.mark.parametrize(
    ("host", "addresses", "expected_url"),
    [
        ("", ["127.0.0.1", "172.17.0.1", "192.168.1.20"], "http://192.168.1.20:8123"),
        ("", ["169.254.3.4", "10.0.0.7"], "http://10.0.0.7:8123"),
        ("", ["127.0.0.1"], "http://localhost:8123"),
        ("127.0.0.1", ["192.168.1.20"], "http://127.0.0.1:8123"),
    ],
)
def test_invitation_links_use_an_address_that_a_phone_reaches(
    monkeypatch, host, addresses, expected_url
):
    interfaces = {
        address: [SimpleNamespace(family=socket.AF_INET, address=address, ptp=None)]
        for address in addresses
    }
    statistics = dict.fromkeys(interfaces, SimpleNamespace(isup=True))
    monkeypatch.setattr(psutil, "net_if_addrs", lambda: interfaces)
    monkeypatch.setattr(psutil, "net_if_stats", lambda: statistics)
    monkeypatch.setenv("TWOSAY_HOST", host)
    monkeypatch.setenv("TWOSAY_PORT", "8123")

    assert build_local_url() == expected_url
