from fastapi import APIRouter
from sqlalchemy import select

from pincite.dependencies import AppContext, DatabaseSession
from pincite.errors import UnavailableError
from pincite.jobs import Queue
from pincite.schemas import ErrorResponse, Schema

router = APIRouter(prefix="/health", tags=["health"])


class HealthResponse(Schema):
    status: str


@router.get("", responses={503: {"model": ErrorResponse}})
async def check_readiness(context: AppContext, session: DatabaseSession) -> HealthResponse:
    """Succeeds when the database, Redis and a worker for each queue are up."""
    await session.execute(select(1))
    reports = await context.redis.mget([context.jobs.get_health_key(queue) for queue in Queue])
    if idle_queues := [queue for queue, report in zip(Queue, reports, strict=True) if not report]:
        raise UnavailableError("workers_unavailable", f"No worker serves {', '.join(idle_queues)}.")
    return HealthResponse(status="ready")


@router.get("/live")
async def check_liveness() -> HealthResponse:
    """Succeeds while this process serves requests, whatever its dependencies do."""
    return HealthResponse(status="live")
