from fastapi import APIRouter, Response

from dev.logins import LoginKind, create_login
from dev.sample_papers import SAMPLE_PAPERS, build_sample_pdf
from dev.stand_ins import MemoryMailer
from pincite.auth.schemas import SessionResponse
from pincite.dependencies import AppContext
from pincite.errors import NotFoundError
from pincite.schemas import RequestSchema

router = APIRouter(prefix="/dev", include_in_schema=False)


class LoginRequest(RequestSchema):
    kind: LoginKind


@router.get("/mailbox")
async def get_last_code(email: str, context: AppContext) -> dict[str, str]:
    mailer = context.services.mailer
    codes_by_email = mailer.codes_by_email if isinstance(mailer, MemoryMailer) else {}
    if code := codes_by_email.get(email.strip().lower()):
        return {"code": code}
    raise NotFoundError(f"No code was kept for {email}.")


@router.post("/logins")
async def create_test_login(body: LoginRequest, context: AppContext) -> SessionResponse:
    return await create_login(context, body.kind)


@router.get("/sample-papers/{name}.pdf")
def get_sample_paper(name: str) -> Response:
    if all(paper.name != name for paper in SAMPLE_PAPERS):
        raise NotFoundError(f"No sample paper is named {name}.")
    return Response(build_sample_pdf(name), media_type="application/pdf")
