from typing import Annotated

from fastapi import APIRouter, Depends, Query

from gatecue.accounts.dependencies import authenticate_request
from gatecue.database import DatabaseSession
from gatecue.geocoding import service
from gatecue.geocoding.records import Position
from gatecue.geocoding.schemas import GeocodeCandidate
from gatecue.schemas import Latitude, Longitude

router = APIRouter(
    prefix="/geocode", tags=["geocoding"], dependencies=[Depends(authenticate_request)]
)


@router.get("")
def geocode_text(
    session: DatabaseSession,
    q: Annotated[str, Query(max_length=200, description="The address as typed so far.")],
    lat: Latitude | None = None,
    lng: Longitude | None = None,
) -> list[GeocodeCandidate]:
    """Return up to five candidates, best first. `lat` and `lng` together break ties."""
    position = None if lat is None or lng is None else Position(lat, lng)
    points = service.search_addresses(session, q, position)
    return [GeocodeCandidate.from_point(point) for point in points]


@router.get("/reverse")
def geocode_position(
    session: DatabaseSession, lat: Latitude, lng: Longitude
) -> list[GeocodeCandidate]:
    """Return up to five addresses within 300 ft, nearest first."""
    points = service.find_nearby_addresses(session, Position(lat, lng))
    return [GeocodeCandidate.from_point(point) for point in points]
