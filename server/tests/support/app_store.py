"""Signs App Store documents with a generated certificate chain."""

from base64 import b64encode
from datetime import UTC, datetime, timedelta

import jwt
from cryptography import x509
from cryptography.hazmat.primitives.asymmetric import ec
from cryptography.hazmat.primitives.hashes import SHA256
from cryptography.hazmat.primitives.serialization import Encoding

BUNDLE_ID = "com.example.twosay"


class Certificate:
    def __init__(self, name, issuer=None, oid=None, expires_at=datetime(2040, 1, 1, tzinfo=UTC)):
        self.key = ec.generate_private_key(ec.SECP256R1())
        self.name = x509.Name.from_rfc4514_string(f"CN={name}")
        issuer = issuer or self
        builder = (
            x509.CertificateBuilder()
            .subject_name(self.name)
            .issuer_name(issuer.name)
            .public_key(self.key.public_key())
            .serial_number(x509.random_serial_number())
            .not_valid_before(datetime(2020, 1, 1, tzinfo=UTC))
            .not_valid_after(expires_at)
        )
        if oid:
            extension = x509.UnrecognizedExtension(x509.ObjectIdentifier(oid), b"\x05\x00")
            builder = builder.add_extension(extension, critical=False)
        self.der = builder.sign(issuer.key, SHA256()).public_bytes(Encoding.DER)


class MockAppStore:
    def __init__(self, clock):
        self.clock = clock
        self.root = Certificate("Root")
        self.issue_certificates()

    def issue_certificates(
        self,
        intermediate_oid="1.2.840.113635.100.6.2.1",
        leaf_oid="1.2.840.113635.100.6.11.1",
        **leaf_options,
    ):
        self.intermediate = Certificate("Intermediate", self.root, intermediate_oid)
        self.leaf = Certificate("Leaf", self.intermediate, leaf_oid, **leaf_options)

    def build_transaction(self, user, **fields):
        return {
            "originalTransactionId": "2000000001",
            "bundleId": BUNDLE_ID,
            "environment": "Production",
            "productId": "twosay_premium_monthly",
            "appAccountToken": str(user.id),
            "purchaseDate": self.clock.now,
            "expiresDate": self.clock.now + timedelta(days=30),
        } | fields

    def sign_payload(self, payload):
        claims = {
            name: int(value.timestamp() * 1000) if isinstance(value, datetime) else value
            for name, value in (payload | {"signedDate": self.clock.now}).items()
        }
        chain = [b64encode(item.der).decode() for item in (self.leaf, self.intermediate, self.root)]
        return jwt.encode(claims, jwt.Key.load(self.leaf.key, "ES256"), headers={"x5c": chain})

    def sign_notification(self, transaction, status=1, **renewal_fields):
        data = {
            "status": status,
            "signedTransactionInfo": self.sign_payload(transaction),
            "signedRenewalInfo": self.sign_payload({"autoRenewStatus": 1} | renewal_fields),
        }
        return self.sign_payload({"data": data})
