"""Keeps the staff routes of a development server off the local network."""

from collections.abc import Callable
from http import HTTPStatus
from ipaddress import IPv6Address, ip_address

from django.conf import settings
from django.http import HttpRequest, HttpResponseBase, JsonResponse


class LoopbackOnlyStaffMiddleware:
    """The server listens for phones, but its secret key and test login are public."""

    def __init__(self, get_response: Callable[[HttpRequest], HttpResponseBase]) -> None:
        self.get_response = get_response

    def __call__(self, request: HttpRequest) -> HttpResponseBase:
        is_staff_route = request.path_info.startswith(settings.STAFF_PATH_PREFIXES)
        if is_staff_route and not _is_loopback_address(request.META.get("REMOTE_ADDR", "")):
            error = {
                "code": "loopback_only",
                "message": "The development server accepts staff requests from loopback only.",
            }
            return JsonResponse(error, status=HTTPStatus.FORBIDDEN)
        return self.get_response(request)


def _is_loopback_address(remote_address: str) -> bool:
    try:
        address = ip_address(remote_address)
    except ValueError:
        return False
    if isinstance(address, IPv6Address) and address.ipv4_mapped:
        return address.ipv4_mapped.is_loopback
    return address.is_loopback
