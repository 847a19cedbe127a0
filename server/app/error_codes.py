"""Separate from `app.errors`, so that child processes can import it without FastAPI."""

from enum import StrEnum, auto


class ErrorCode(StrEnum):
    INVALID_REQUEST = auto()
    NOT_FOUND = auto()
    METHOD_NOT_ALLOWED = auto()
    PAYLOAD_TOO_LARGE = auto()
    BODY_TIMEOUT = auto()
    HTTPS_REQUIRED = auto()
    DATABASE_UNAVAILABLE = auto()
    STORAGE_UNAVAILABLE = auto()
    INTERNAL_ERROR = auto()

    UNAUTHENTICATED = auto()
    INVALID_CREDENTIALS = auto()
    WRONG_PASSWORD = auto()
    EMAIL_TAKEN = auto()
    TOO_MANY_ATTEMPTS = auto()

    INVITE_INVALID = auto()
    INVITE_EXPIRED = auto()
    INVITE_USED_UP = auto()
    INVITE_PREDATES_REMOVAL = auto()

    MEMBERSHIP_REMOVED = auto()
    ADMIN_REQUIRED = auto()
    LAST_ADMIN = auto()

    INVALID_FORM = auto()
    UNKNOWN_LAYER = auto()
    FORM_VERSION_CONFLICT = auto()

    NOT_AUTHOR = auto()
    UNKNOWN_FORM_VERSION = auto()
    INVALID_ANSWER = auto()
    ID_CONFLICT = auto()
    SURVEY_NOT_SYNCED = auto()
    SUBMISSION_SUPERSEDED = auto()
    ALREADY_REJECTED = auto()

    UNKNOWN_ATTACHMENT = auto()
    ATTACHMENT_MISMATCH = auto()
    NOT_AN_IMAGE = auto()

    LAYER_NOT_JSON = auto()
    LAYER_NOT_UTF8 = auto()
    LAYER_MALFORMED_JSON = auto()
    LAYER_NOT_GEOJSON = auto()
    LAYER_ESRI_JSON = auto()
    LAYER_TOPOJSON = auto()
    LAYER_NO_FEATURES = auto()
    LAYER_INVALID_GEOMETRY = auto()
    LAYER_MISSING_CRS = auto()
    LAYER_UNKNOWN_CRS = auto()
    LAYER_CRS_MISMATCH = auto()
    LAYER_SWAPPED_COORDINATES = auto()
    LAYER_COORDINATES_OUT_OF_RANGE = auto()
    LAYER_TOO_COMPLEX = auto()
    LAYER_UNKNOWN_LABEL_PROPERTY = auto()
