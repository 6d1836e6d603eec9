from fastapi import APIRouter, BackgroundTasks, Response
from fastapi.responses import HTMLResponse

from gatecue.accounts import magic_links, schemas, service
from gatecue.accounts.dependencies import CurrentIdentity
from gatecue.accounts.mail import read_template
from gatecue.accounts.models import AuthSession
from gatecue.accounts.sessions import revoke_sessions
from gatecue.accounts.tasks import send_magic_link
from gatecue.database import DatabaseSession
from gatecue.errors import ErrorCode, declare_errors
from gatecue.rate_limits import AppRateLimiter, ClientAddress
from gatecue.worker import enqueue_task

router = APIRouter(prefix="/auth", tags=["auth"])

LINK_PAGE_HEADERS = {
    "Content-Security-Policy": (
        "default-src 'none'; style-src 'unsafe-inline'; script-src 'unsafe-inline'; "
        "frame-ancestors 'none'"
    ),
    "Referrer-Policy": "no-referrer",
}


@router.post(
    "/signup",
    status_code=201,
    responses=declare_errors(ErrorCode.EMAIL_TAKEN, ErrorCode.RATE_LIMITED),
)
def sign_up(
    body: schemas.SignUpRequest,
    session: DatabaseSession,
    rate_limiter: AppRateLimiter,
    client_address: ClientAddress,
) -> schemas.AuthResponse:
    rate_limiter.enforce_limit("signup", client_address)
    response = service.sign_up(session, body)
    session.commit()
    return response


@router.post(
    "/signin", responses=declare_errors(ErrorCode.INVALID_CREDENTIALS, ErrorCode.RATE_LIMITED)
)
def sign_in(
    body: schemas.SignInRequest,
    session: DatabaseSession,
    rate_limiter: AppRateLimiter,
    client_address: ClientAddress,
) -> schemas.AuthResponse:
    rate_limiter.enforce_limit("signin", client_address)
    rate_limiter.enforce_limit("signin", body.email)
    response = service.sign_in(session, body)
    session.commit()
    return response


@router.post(
    "/magic",
    status_code=202,
    response_class=Response,
    responses=declare_errors(ErrorCode.RATE_LIMITED),
)
def request_magic_link(
    body: schemas.MagicLinkRequest,
    background_tasks: BackgroundTasks,
    rate_limiter: AppRateLimiter,
    client_address: ClientAddress,
) -> None:
    """Send a sign-in link, whether or not the account exists."""
    rate_limiter.enforce_limit("links", client_address)
    rate_limiter.enforce_limit("links", body.email)
    enqueue_task(send_magic_link.s(body.email, body.language), background_tasks)


@router.post("/verify", responses=declare_errors(ErrorCode.LINK_INVALID, ErrorCode.RATE_LIMITED))
def verify_magic_link(
    body: schemas.VerifyLinkRequest,
    session: DatabaseSession,
    rate_limiter: AppRateLimiter,
    client_address: ClientAddress,
) -> schemas.LinkAuthResponse:
    rate_limiter.enforce_limit("signin", client_address)
    response = magic_links.verify_link(session, body.token)
    session.commit()
    return response


@router.get("/link", response_class=Response, responses={200: {"content": {"text/html": {}}}})
def get_link_page() -> HTMLResponse:
    """A page that passes the token in its URL fragment to the app. It consumes nothing."""
    return HTMLResponse(read_template("link_page.html"), headers=LINK_PAGE_HEADERS)


@router.post(
    "/signout",
    status_code=204,
    responses=declare_errors(ErrorCode.UNAUTHORIZED, ErrorCode.ACCOUNT_DELETED),
)
def sign_out(session: DatabaseSession, identity: CurrentIdentity) -> None:
    revoke_sessions(session, identity.user.id, AuthSession.id == identity.auth_session.id)
    session.commit()
