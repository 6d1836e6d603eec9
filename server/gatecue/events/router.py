import asyncio
from contextlib import suppress
from uuid import UUID

import anyio
from fastapi import APIRouter, WebSocket, WebSocketDisconnect, status
from fastapi.concurrency import run_in_threadpool
from pydantic import ValidationError
from sqlalchemy.exc import OperationalError

from gatecue.accounts.sessions import authenticate_token, build_unauthorized_error
from gatecue.database import acquire_session
from gatecue.errors import ApiError
from gatecue.events.listener import EventListener, Subscription
from gatecue.events.publisher import EventType
from gatecue.schemas import SafeText, Schema

router = APIRouter()

AUTHENTICATION_TIMEOUT_SECONDS = 10
UNAUTHORIZED_CLOSE_CODE = 4401


class AuthenticationMessage(Schema):
    token: SafeText


@router.websocket("/events")
async def stream_events(websocket: WebSocket) -> None:
    await websocket.accept()
    try:
        await serve_client(websocket)
    except* WebSocketDisconnect:
        pass
    except* ApiError:
        await close_socket(websocket, UNAUTHORIZED_CLOSE_CODE)
    except* (TimeoutError, OperationalError):
        await close_socket(websocket, status.WS_1013_TRY_AGAIN_LATER)


async def close_socket(websocket: WebSocket, code: int) -> None:
    with suppress(WebSocketDisconnect):
        await websocket.close(code)


async def serve_client(websocket: WebSocket) -> None:
    token = await asyncio.wait_for(receive_token(websocket), AUTHENTICATION_TIMEOUT_SECONDS)
    listener: EventListener = websocket.app.state.event_listener
    with listener.subscribe_to_user(await authenticate_socket(websocket, token)) as subscription:
        # The session may have been revoked between the authentication and the subscription.
        subscription.add_events(EventType.SESSIONS_REVOKED)
        await websocket.send_json({"type": "ready"})
        async with anyio.create_task_group() as task_group:
            task_group.start_soon(forward_events, websocket, token, subscription)
            await wait_for_disconnect(websocket)
            task_group.cancel_scope.cancel()


async def receive_token(websocket: WebSocket) -> str:
    message = await websocket.receive()
    if message["type"] == "websocket.disconnect":
        raise WebSocketDisconnect
    try:
        return AuthenticationMessage.model_validate_json(message.get("text") or "").token
    except ValidationError as error:
        raise build_unauthorized_error() from error


async def authenticate_socket(websocket: WebSocket, token: str) -> UUID:
    async with acquire_session(websocket.app) as session:
        identity = await run_in_threadpool(authenticate_token, session, token)
        return identity.user.id


async def forward_events(websocket: WebSocket, token: str, subscription: Subscription) -> None:
    while True:
        events = await subscription.wait_for_events()
        if EventType.SESSIONS_REVOKED in events:
            await authenticate_socket(websocket, token)
        for event_type in sorted(events - {EventType.SESSIONS_REVOKED}):
            await websocket.send_json({"type": event_type})


async def wait_for_disconnect(websocket: WebSocket) -> None:
    while (await websocket.receive())["type"] != "websocket.disconnect":
        pass
