"""Enums that several tables share."""

from enum import StrEnum


class Role(StrEnum):
    ATTENDEE = "attendee"
    STUDENT = "student"
    PARENT = "parent"
    STAFF = "staff"


class Feature(StrEnum):
    CHAT = "chat"
    CERTIFICATES = "certificates"
    MAP = "map"


class NotificationKind(StrEnum):
    PROMOTION = "promotion"
    ANNOUNCEMENT = "announcement"
    EVENT_CHANGE = "event_change"
    CANCELLATION = "cancellation"
    CERTIFICATE = "certificate"
    MESSAGE_REPORT = "message_report"
    DELETION_REQUEST = "deletion_request"


class CertificateType(StrEnum):
    NONE = "none"
    PARTICIPATION = "participation"
    COMPLETION = "completion"


class CertificateTemplate(StrEnum):
    CLASSIC = "classic"
    MODERN = "modern"
    FESTIVE = "festive"
