from base64 import b64decode
from datetime import datetime
from typing import TypeVar

import jwt
from cryptography import x509
from cryptography.exceptions import InvalidSignature, UnsupportedAlgorithm
from cryptography.hazmat.primitives.asymmetric.ec import EllipticCurvePublicKey
from pydantic import AwareDatetime, BaseModel

from twosay.subscriptions.verifier import PurchaseInvalidError, StorePayload

# Apple's root also issues certificates to developers; these extensions mark the App Store's own.
LEAF_OID = x509.ObjectIdentifier("1.2.840.113635.100.6.11.1")
INTERMEDIATE_OID = x509.ObjectIdentifier("1.2.840.113635.100.6.2.1")

VERIFICATION_ERRORS = (
    jwt.PyJWTError,
    InvalidSignature,
    UnsupportedAlgorithm,
    x509.ExtensionNotFound,
    x509.InvalidVersion,
    TypeError,
    ValueError,
)


class _Header(BaseModel):
    x5c: tuple[str, str, str]


class SignedPayload(StorePayload):
    # Apple sends Unix time in milliseconds, which Pydantic detects by magnitude.
    signed_date: AwareDatetime


PayloadT = TypeVar("PayloadT", bound=SignedPayload)


def decode_jws(
    token: str, payload_type: type[PayloadT], root_certificate: x509.Certificate
) -> PayloadT:
    """Returns the payload of a JWS whose `x5c` chain leads to `root_certificate`."""
    try:
        unverified = jwt.decode_complete(token, options={"verify_signature": False})
        header = _Header.model_validate(unverified["header"])
        signed_at = SignedPayload.model_validate(unverified["payload"]).signed_date
        public_key = _verify_chain(header, root_certificate, signed_at)
        return payload_type.model_validate(jwt.decode(token, public_key))
    except VERIFICATION_ERRORS as error:
        raise PurchaseInvalidError(f"JWS verification failed: {type(error).__name__}") from error


def _verify_chain(
    header: _Header, root_certificate: x509.Certificate, signed_at: datetime
) -> jwt.Key:
    # x5c[2] is the sender's own copy of the root, so it is never read.
    leaf, intermediate = (x509.load_der_x509_certificate(b64decode(der)) for der in header.x5c[:2])
    intermediate.verify_directly_issued_by(root_certificate)
    leaf.verify_directly_issued_by(intermediate)
    intermediate.extensions.get_extension_for_oid(INTERMEDIATE_OID)
    leaf.extensions.get_extension_for_oid(LEAF_OID)
    for certificate in (leaf, intermediate, root_certificate):
        if not certificate.not_valid_before_utc <= signed_at <= certificate.not_valid_after_utc:
            raise ValueError(f"certificate is not valid at signed_at={signed_at}")

    public_key = leaf.public_key()
    if not isinstance(public_key, EllipticCurvePublicKey):
        raise TypeError("leaf certificate has no elliptic-curve key")
    return jwt.Key.load(public_key, "ES256")
